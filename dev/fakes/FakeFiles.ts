import { Buffer } from 'buffer';
import type { FileContent, FilePickResult, Files } from '../../src/platform/services';

export class FakeFiles implements Files {
  nextResult: FilePickResult = { status: 'cancelled' };

  appendToForm = appendBlobToForm;

  async pickCsvFile(): Promise<FilePickResult> {
    return this.nextResult;
  }
}

export function appendBlobToForm(form: FormData, fieldName: string, file: FileContent): void {
  const blob = new Blob([Buffer.from(file.base64, 'base64')], { type: file.mimeType });
  form.append(fieldName, blob, file.name);
}
