import { useRef, useState } from 'react';
import { captureRef } from 'react-native-view-shot';
import { createFileName } from '../utils/fileName.js';
import { useAdapters } from './useAdapters.js';
import { useToast } from './useToast.js';

/** Shares or prints a picture of the View that has `viewRef` and `collapsable={false}`. */
export function useImageExport(fileName) {
  const { sharing } = useAdapters();
  const { showError } = useToast();
  const viewRef = useRef(null);
  const [isBusy, setIsBusy] = useState(false);

  const exportImage = async (sendImage) => {
    setIsBusy(true);
    try {
      const base64 = await captureRef(viewRef, { format: 'png', result: 'base64' });
      await sendImage({ fileName: createFileName(fileName, 'png'), base64 });
    } catch (error) {
      showError(error);
    } finally {
      setIsBusy(false);
    }
  };

  return {
    viewRef,
    isBusy,
    shareImage: () => exportImage(sharing.shareImage),
    printImage: () => exportImage(sharing.printImage),
  };
}
