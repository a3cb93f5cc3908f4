import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import QRCode from 'qrcode';
import { DEV_SERVER_URL } from '../devServer.js';

// By default the decoder loads its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => `${DEV_SERVER_URL}/dev/decoder.wasm` } });

export function createQrModules(payload) {
  return QRCode.create(payload, { errorCorrectionLevel: 'L' }).modules;
}

/** Returns the payload of the QR code that the element `svg` draws, if it draws one. */
export async function decodeSvg(svg) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const [barcode] = await new BarcodeDetector({ formats: ['qr_code'] }).detect(image);
  return barcode?.rawValue;
}
