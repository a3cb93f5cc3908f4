import { CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { createCaptureAdapter } from '../../../src/adapters/captureAdapter.js';
import { createSamplePicture } from '../browser/samplePicture.js';
import { useStandIn } from './standInState.js';

const PICTURE_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** Returns a camera whose pictures are image references, as on a phone with `pictureRef`. */
function createCamera(takePictureUri) {
  return {
    takePictureAsync: async () => ImageManipulator.manipulate(await takePictureUri()).renderAsync(),
  };
}

function WebcamPreview({ ref, style, facing, onCameraReady, onMountError }) {
  const webcamRef = useRef(null);
  useImperativeHandle(ref, () =>
    createCamera(async () => (await webcamRef.current.takePictureAsync()).uri),
  );
  return <CameraView ref={webcamRef} {...{ style, facing, onCameraReady, onMountError }} />;
}

/** The stand-in `captureSource` names a kind of sample, or is the data URL of an image file. */
function PicturePreview({ ref, modality, onCameraReady }) {
  const source = useStandIn('captureSource', 'same');
  const [uri, setUri] = useState(null);
  const createPicture = useCallback(
    async () => (source.startsWith('data:') ? source : createSamplePicture(modality, source)),
    [modality, source],
  );
  useEffect(() => {
    createPicture().then(setUri);
  }, [createPicture]);
  useImperativeHandle(ref, () => createCamera(createPicture));
  return uri && <img src={uri} alt="" style={PICTURE_STYLE} onLoad={onCameraReady} />;
}

function Preview(props) {
  const Source = useStandIn('camera') === 'webcam' ? WebcamPreview : PicturePreview;
  return <Source {...props} />;
}

/** Replaces only the source of the picture. Cropping, scaling and encoding are the adapter's. */
export function createCaptureStandIn() {
  return createCaptureAdapter({ Preview, deleteFile: (uri) => URL.revokeObjectURL(uri) });
}
