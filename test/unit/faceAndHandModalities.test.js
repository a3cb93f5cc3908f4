import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { extractCapture, loadModality } from '../../backend/biometrics/modalities.js';
import { encodeSample } from '../../dev/samples/encodeSample.js';

const REAL_FACE_DIRECTORY = new URL('../../../shared/biometrics/face/', import.meta.url);
const REAL_IDENTITY_COUNT = 20;
const BACKGROUND = '#aebbc9';

function isMatch(modality, { template }, features) {
  return modality.compareFeatures(template, features) >= modality.threshold;
}

const MATCHING_EDITS = {
  'in greyscale': (image) => image.toColourspace('b-w'),
  'as a PNG': (image) => image.png(),
  'in dim light': (image) => image.linear(0.5),
  mirrored: (image) => image.flop(),
  'stored sideways with an EXIF orientation': (image) =>
    image.rotate(270).withMetadata({ orientation: 6 }),
};

for (const [name, absenceCode] of [
  ['face', 'noFaceFound'],
  ['hand', 'noHandFound'],
]) {
  const modality = await loadModality(name);
  const extractSample = async (options, edit = (image) => image) =>
    extractCapture(modality, await edit(sharp(await encodeSample(name, options))).toBuffer());
  const reference = await extractSample({ captureSeed: 1 });

  describe(`the ${name} modality`, () => {
    it('matches other captures of the person, and none of another', async () => {
      for (const captureSeed of [2, 3, 4]) {
        assert.ok(isMatch(modality, reference, await extractSample({ captureSeed })));
        assert.ok(
          !isMatch(modality, reference, await extractSample({ person: 'other', captureSeed })),
        );
      }
    });

    for (const [description, edit] of Object.entries(MATCHING_EDITS)) {
      it(`matches a capture ${description}`, async () => {
        assert.ok(isMatch(modality, reference, await extractSample({ captureSeed: 5 }, edit)));
      });
    }

    const editByAdvice = {
      captureTooDark: (image) => image.linear(0.1),
      captureTooBright: (image) => image.linear(1, 220),
      captureBlurred: (image) => image.blur(9),
      captureTooFar: (image) => image.resize({ height: 100 }),
      [absenceCode]: (image) => image.linear(0, 128),
    };
    for (const [code, edit] of Object.entries(editByAdvice)) {
      it(`advises ${code}`, () =>
        assert.rejects(extractSample({ captureSeed: 6 }, edit), { code }));
    }
  });
}

describe('the face modality, with several people', async () => {
  const modality = await loadModality('face');

  async function extractWithNeighbour(neighbourWidth) {
    const neighbour = sharp(await encodeSample('face', { person: 'other', captureSeed: 1 }));
    const input = await neighbour.resize(neighbourWidth).toBuffer();
    const scene = sharp(await encodeSample('face', { captureSeed: 2 }))
      .extend({ right: neighbourWidth, background: BACKGROUND })
      .composite([{ input, gravity: 'east' }]);
    return extractCapture(modality, await scene.toBuffer());
  }

  it('advises multipleFaces for two side by side', () =>
    assert.rejects(extractWithNeighbour(480), { code: 'multipleFaces' }));

  it('ignores a person further back in the queue', async () => {
    const reference = await extractCapture(
      modality,
      await encodeSample('face', { captureSeed: 3 }),
    );
    assert.ok(isMatch(modality, reference, await extractWithNeighbour(260)));
  });

  it('tells real people apart', { skip: !existsSync(REAL_FACE_DIRECTORY) }, async () => {
    const identities = readdirSync(REAL_FACE_DIRECTORY).slice(0, REAL_IDENTITY_COUNT);
    const extractAll = (fileName) =>
      Promise.all(
        identities.map((identity) =>
          extractCapture(
            modality,
            readFileSync(new URL(`${identity}/${fileName}`, REAL_FACE_DIRECTORY)),
          ),
        ),
      );
    const probes = await extractAll('smiling.jpg');
    for (const [index, reference] of (await extractAll('neutral.jpg')).entries()) {
      const matches = identities.filter((_, probeIndex) =>
        isMatch(modality, reference, probes[probeIndex]),
      );
      assert.deepEqual(matches, [identities[index]]);
    }
  });
});
