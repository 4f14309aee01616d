import type { FileContent } from '../../src/platform/services';
import { FakeShareSheet } from '../fakes/FakeShareSheet';

/** Records what is shared, and offers it as a download. */
export class DownloadShareSheet extends FakeShareSheet {
  protected receiveFile(file: FileContent): void {
    super.receiveFile(file);
    startDownload(file.name, `data:${file.mimeType};base64,${file.base64}`);
  }

  async shareText(text: string): Promise<void> {
    await super.shareText(text);
    startDownload('shared.txt', `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`);
  }
}

function startDownload(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}
