import { BarcodeDetector } from 'barcode-detector/ponyfill';
import { getStandIn, setStandIn, subscribeToStandIn } from '../standIns/standInState.js';
import { createQrModules } from './qrCodes.js';

const FRAME_WIDTH = 480;
const FRAME_HEIGHT = 960;
const FRAME_INTERVAL_MS = 200;
const CODE_WIDTH = 270;
const MIN_MODULE_WIDTH = 2;
const QUIET_ZONE_MODULE_COUNT = 3;

const getMode = () => getStandIn('camera', 'granted');

function drawCode(context, payload) {
  const modules = createQrModules(payload);
  const moduleCount = modules.size + 2 * QUIET_ZONE_MODULE_COUNT;
  const scale = Math.max(MIN_MODULE_WIDTH, Math.floor(CODE_WIDTH / moduleCount));
  const left = Math.round((FRAME_WIDTH - moduleCount * scale) / 2);
  const top = Math.round(FRAME_HEIGHT * 0.43 - (moduleCount * scale) / 2);
  context.setTransform(scale, 0, 0, scale, left, top);
  context.fillStyle = '#ffffff';
  context.fillRect(0, 0, moduleCount, moduleCount);
  context.translate(QUIET_ZONE_MODULE_COUNT, QUIET_ZONE_MODULE_COUNT);
  context.fillStyle = '#101010';
  modules.data.forEach((isDark, index) => {
    if (isDark) context.fillRect(index % modules.size, Math.floor(index / modules.size), 1, 1);
  });
}

function drawFrame(context) {
  context.resetTransform();
  context.fillStyle = '#22252e';
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  const payload = getStandIn('cameraCode');
  if (payload) drawCode(context, payload);
}

function openVirtualStream() {
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: FRAME_WIDTH, height: FRAME_HEIGHT });
  const context = canvas.getContext('2d', { alpha: false });
  const stream = canvas.captureStream();
  const [track] = stream.getVideoTracks();
  // expo-camera mirrors a camera that does not say which way it faces.
  const settings = { ...track.getSettings(), facingMode: 'environment' };
  track.getSettings = () => settings;

  const unsubscribe = subscribeToStandIn('cameraCode', (payload) => {
    drawFrame(context);
    if (payload) performance.mark('codeShown');
  });
  const timer = setInterval(() => {
    if (track.readyState === 'live') return drawFrame(context);
    clearInterval(timer);
    return unsubscribe();
  }, FRAME_INTERVAL_MS);
  drawFrame(context);
  return stream;
}

/** The decoder that expo-camera loads, except that a code leaves the picture once it is read. */
class CodeRemovingDetector extends BarcodeDetector {
  async detect(image) {
    const barcodes = await super.detect(image);
    if (barcodes.length > 0) {
      performance.mark('codeDecoded');
      setStandIn('cameraCode', null);
    }
    return barcodes;
  }
}

/**
 * Replaces the webcam with a video of the QR code in the stand-in `cameraCode`, which the real
 * scanner then decodes. The stand-in `camera` is `granted`, `prompt`, `denied`, or `webcam` for
 * the browser's own camera.
 */
export function installVirtualCamera() {
  window.BarcodeDetector = CodeRemovingDetector;

  const { mediaDevices, permissions } = navigator;
  const openWebcam = mediaDevices.getUserMedia.bind(mediaDevices);
  const queryPermission = permissions.query.bind(permissions);

  permissions.query = async (descriptor) =>
    descriptor.name === 'camera' && getMode() !== 'webcam'
      ? { state: getMode() }
      : queryPermission(descriptor);

  mediaDevices.getUserMedia = async (constraints) => {
    if (getMode() === 'webcam') return openWebcam(constraints);
    if (getMode() === 'denied') throw new DOMException('Permission denied', 'NotAllowedError');
    setStandIn('camera', 'granted');
    return openVirtualStream();
  };
}
