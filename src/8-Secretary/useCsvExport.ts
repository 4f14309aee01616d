import { showFailureToast } from '../components/toast';
import { useServices } from '../platform/ServicesContext';
import { useDownloadCsvMutation, type CsvRequest } from '../state/adminReportEndpoints';

// At up to 4 bytes a character, this stays within a file system's limit of 255 bytes.
const MAX_FILE_NAME_LENGTH = 60;

interface CsvExport {
  /** Opens the share sheet with the file, and resolves whether that succeeded. */
  exportCsv(request: CsvRequest, baseName: string): Promise<boolean>;
  isExporting: boolean;
}

/** `baseName` can hold a member's or a group's name, which must not act as a path or a URL. */
function createFileName(baseName: string): string {
  const characters = [...baseName.replace(/[\s/\\:*?"<>|#%.\u2013]+/g, '-')];
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH).join('')}.csv`;
}

export function useCsvExport(): CsvExport {
  const { shareSheet } = useServices();
  const [downloadCsv, { isLoading }] = useDownloadCsvMutation();

  async function exportCsv(request: CsvRequest, baseName: string): Promise<boolean> {
    try {
      const base64 = await downloadCsv(request).unwrap();
      await shareSheet.shareFile({
        name: createFileName(baseName),
        mimeType: 'text/csv',
        writeChunks: appendChunk => appendChunk(base64),
      });
      return true;
    } catch (error) {
      showFailureToast(error);
      return false;
    }
  }

  return { exportCsv, isExporting: isLoading };
}
