import { Buffer } from 'buffer';
import type { ChunkedFile, FileContent, ShareSheet } from '../../src/platform/services';

export class FakeShareSheet implements ShareSheet {
  sharedFiles: FileContent[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile({ name, mimeType, writeChunks }: ChunkedFile): Promise<void> {
    const chunks: Buffer[] = [];
    await writeChunks(async base64 => {
      chunks.push(Buffer.from(base64, 'base64'));
    });
    this.receiveFile({ name, mimeType, base64: Buffer.concat(chunks).toString('base64') });
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async deleteSharedFiles(): Promise<void> {
    this.sharedFiles = [];
  }

  protected receiveFile(file: FileContent): void {
    this.sharedFiles.push(file);
  }
}
