import { useState } from 'react';
import { createCsv } from '../utils/csv.js';
import { createFileName } from '../utils/fileName.js';
import { useAdapters } from './useAdapters.js';
import { useToast } from './useToast.js';

/**
 * `exportCsv` shares the rows, header first, that `loadRows(reportProgress)` resolves to.
 * `progress` is the last reported fraction, or null while nothing is being exported.
 */
export function useCsvExport() {
  const { sharing } = useAdapters();
  const { showError } = useToast();
  const [progress, setProgress] = useState(null);

  const exportCsv = async ({ fileName, loadRows }) => {
    setProgress(0);
    try {
      const text = createCsv(await loadRows(setProgress));
      await sharing.shareFile({
        fileName: createFileName(fileName, 'csv'),
        mimeType: 'text/csv',
        text,
      });
    } catch (error) {
      showError(error);
    } finally {
      setProgress(null);
    }
  };

  return { exportCsv, progress, isExporting: progress !== null };
}
