import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { fingerprintModality } from '../../backend/biometrics/fingerprint/fingerprintModality.js';
import { FIELD_SIZE } from '../../backend/biometrics/fingerprint/geometry.js';
import { decodeTemplate, encodeTemplate } from '../../backend/biometrics/fingerprint/template.js';
import { extractCapture } from '../../backend/biometrics/modalities.js';
import { drawFingerprintSample } from '../../dev/samples/fingerprintSample.js';

async function extractSample({ data, width, height }, editImage = (image) => image) {
  const image = sharp(data, { raw: { width, height, channels: 4 } }).removeAlpha();
  return extractCapture(fingerprintModality, await editImage(image).jpeg().toBuffer());
}

const enrolled = await extractSample(drawFingerprintSample({ personSeed: 0, captureSeed: 1 }));
const drawProbe = (personSeed = 0) => drawFingerprintSample({ personSeed, captureSeed: 2 });

function isMatch(features) {
  return (
    fingerprintModality.compareFeatures(enrolled.template, features) >=
    fingerprintModality.threshold
  );
}

for (const [description, editImage] of [
  ['in another pose', undefined],
  ['from further away', (image) => image.resize(300)],
  ['from closer', (image) => image.resize(720)],
  ['tilted by 35 degrees', (image) => image.rotate(35)],
  ['in dim light', (image) => image.linear(0.3, 0)],
  ['slightly out of focus', (image) => image.blur(2)],
  ['with ridges and valleys inverted', (image) => image.negate()],
  ['cropped to its tip', (image) => image.extract({ left: 0, top: 80, width: 480, height: 300 })],
]) {
  test(`matches the same finger ${description}`, async () => {
    assert.equal(isMatch(await extractSample(drawProbe(), editImage)), true);
  });
}

test('ignores a striped background with more contrast than the ridges', async () => {
  const sample = drawProbe();
  const { data, width } = sample;
  for (let index = 0; index < data.length; index += 4) {
    const isBackground = data[index + 2] > data[index];
    if (isBackground) data.fill(128 + 100 * Math.sin(((index / 4) % width) / 2), index, index + 3);
  }
  assert.equal(isMatch(await extractSample(sample)), true);
});

test('finds no minutiae along a hard edge that cuts the ridges', async () => {
  const sample = drawProbe();
  const countMinutiae = async () => {
    const { template } = await extractSample(sample, (image) => image.grayscale());
    return decodeTemplate(template).minutiae.length;
  };
  const uncutCount = await countMinutiae();
  const rowLength = 4 * sample.width;
  for (let rowStart = 0; rowStart < sample.data.length; rowStart += rowLength) {
    sample.data.fill(255, rowStart + 0.6 * rowLength, rowStart + 0.65 * rowLength);
  }
  assert.ok((await countMinutiae()) < uncutCount);
});

test('rejects other fingers and the mirror image', async () => {
  for (const personSeed of [1, 2, 3, 4, 5, 6, 7]) {
    assert.equal(isMatch(await extractSample(drawProbe(personSeed))), false);
  }
  assert.equal(isMatch(await extractSample(drawProbe(), (image) => image.flop())), false);
});

for (const [description, editImage, code] of [
  ['blurred', (image) => image.blur(6), 'noFingerFound'],
  ['one-pixel', (image) => image.resize(1, 1), 'noFingerFound'],
  ['distant', (image) => image.resize(210), 'captureTooFar'],
  ['dark', (image) => image.linear(0.02, 0), 'captureTooDark'],
  ['overexposed', (image) => image.linear(8, 0), 'captureTooBright'],
]) {
  test(`answers the ${description} capture with ${code}`, async () => {
    await assert.rejects(extractSample(drawProbe(), editImage), { code });
  });
}

test('a template keeps the first 90 minutiae in 512 bytes', () => {
  const minutiae = Array.from({ length: 120 }, (_, index) => ({
    x: 439 - 2 * index,
    y: 1 + 2 * index,
    angle: ((index % 4) * Math.PI) / 2,
    quality: 1,
  }));
  const ridgeField = {
    orientation: new Float32Array(FIELD_SIZE ** 2).fill(-Math.PI / 3),
    coverage: new Float32Array(FIELD_SIZE ** 2).fill(1, FIELD_SIZE ** 2 / 2),
  };
  const template = encodeTemplate(ridgeField, minutiae);
  const decoded = decodeTemplate(template);
  assert.equal(template.length, 512);
  assert.deepEqual(decoded.minutiae, minutiae.slice(0, 90));
  assert.deepEqual([decoded.cells[0], decoded.cells.at(-1)], [null, (2 / 3) * Math.PI]);
});
