import type { FileContent, ShareSheet } from '../../src/platform/services';

export class FakeShareSheet implements ShareSheet {
  sharedFiles: FileContent[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(file: FileContent): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async deleteSharedFiles(): Promise<void> {
    this.sharedFiles = [];
  }
}
