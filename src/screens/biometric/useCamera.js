import { useRef, useState } from 'react';
import { useAdapters } from '../../hooks/useAdapters.js';
import { usePreference } from '../../hooks/usePreference.js';
import { useToast } from '../../hooks/useToast.js';

/** The state of a `CapturePreview`. `takeImage` resolves to null, after a message, if it fails. */
export function useCamera(modality) {
  const { capture } = useAdapters();
  const { showError } = useToast();
  const ref = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTaking, setIsTaking] = useState(false);
  const defaultFacing = modality === 'face' ? 'front' : 'back';
  // A reader or a till stays in one position, so the choice outlasts the screen.
  const [facing = defaultFacing, setFacing] = usePreference(
    `${modality}CameraFacing`,
    defaultFacing,
  );

  async function takeImage() {
    setIsTaking(true);
    try {
      return await capture.takeImage(ref.current, modality);
    } catch {
      showError('cameraFailed');
      return null;
    } finally {
      setIsTaking(false);
    }
  }

  return {
    previewProps: { ref, modality, facing, onCameraReady: () => setIsReady(true) },
    isReady,
    isTaking,
    takeImage,
    switchFacing: () => setFacing(facing === 'front' ? 'back' : 'front'),
  };
}
