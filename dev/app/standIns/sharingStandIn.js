import { createImagePage } from '../../../src/utils/printPage.js';

function downloadFile(fileName, url) {
  Object.assign(document.createElement('a'), { download: fileName, href: url }).click();
}

function printPage(html) {
  const frame = Object.assign(document.createElement('iframe'), { hidden: true, srcdoc: html });
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}

/** A browser has no share sheet for local files, so it downloads them and keeps no copy. */
export function createSharingStandIn() {
  return {
    shareFile: async ({ fileName, mimeType, text }) =>
      downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: mimeType }))),
    shareImage: async ({ fileName, base64 }) =>
      downloadFile(fileName, `data:image/png;base64,${base64}`),
    printImage: async ({ base64 }) => printPage(createImagePage(base64)),
    removeSharedFiles: async () => {},
  };
}
