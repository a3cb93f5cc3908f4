import { createRandom } from './random.js';
import { frameSample } from './sampleFrame.js';

// Drawn faces resemble each other more than real ones do. These two are far apart.
const FACE_SEEDS = [8, 93];

function createFaceTraits(seed) {
  const { between } = createRandom(seed);
  const skinLightness = between(52, 82);
  return {
    getSkin: (shade) => `hsl(26, 48%, ${skinLightness - shade}%)`,
    hair: `hsl(24, 35%, ${between(6, 42)}%)`,
    iris: `hsl(${between(15, 60)}, 45%, ${between(12, 34)}%)`,
    lips: `hsl(${between(0, 14)}, ${between(28, 62)}%, ${between(38, 60)}%)`,
    headWidth: between(108, 140),
    headHeight: between(158, 182),
    hairline: between(-135, -75),
    eyeOffset: between(43, 60),
    eyeWidth: between(19, 29),
    eyeHeight: between(7, 15),
    browY: between(-62, -42),
    browArch: between(2, 20),
    browThickness: between(3, 13),
    noseY: between(28, 56),
    noseWidth: between(14, 30),
    mouthY: between(80, 104),
    mouthWidth: between(30, 54),
    lipHeight: between(7, 18),
  };
}

function drawRightSide(face) {
  const { eyeOffset, eyeWidth, eyeHeight, browY, noseY, noseWidth, getSkin } = face;
  return `
    <ellipse cx="${eyeOffset}" cy="-22" rx="${eyeWidth}" ry="${eyeHeight}" fill="#f6f1ec" stroke="#2a1d18" stroke-width="2.5"/>
    <circle cx="${eyeOffset}" cy="-22" r="${Math.min(eyeHeight, 11)}" fill="${face.iris}"/>
    <circle cx="${eyeOffset}" cy="-22" r="4.5" fill="#0d0908"/>
    <path d="M${eyeOffset - 27} ${browY} q30 ${-face.browArch} 58 2" fill="none" stroke="${face.hair}" stroke-width="${face.browThickness}"/>
    <path d="M9 -16 L${noseWidth} ${noseY - 4} Q${noseWidth} ${noseY + 9} 0 ${noseY + 9}" fill="none" stroke="${getSkin(13)}" stroke-width="4"/>
    <ellipse cx="${noseWidth / 2}" cy="${noseY + 2}" rx="5.5" ry="3.5" fill="${getSkin(36)}"/>`;
}

function drawFace(face) {
  const { headWidth, headHeight, hairline, mouthY, mouthWidth, getSkin } = face;
  const rightSide = drawRightSide(face);
  return `
    <ellipse cy="360" rx="250" ry="150" fill="#35507a"/>
    <rect x="-58" y="110" width="116" height="140" rx="48" fill="${getSkin(9)}"/>
    <ellipse cy="-48" rx="${headWidth + 14}" ry="${headHeight - 20}" fill="${face.hair}"/>
    <ellipse rx="${headWidth + 14}" ry="52" fill="${getSkin(7)}"/>
    <ellipse rx="${headWidth}" ry="${headHeight}" fill="${getSkin(0)}"/>
    <path d="M${-headWidth - 4} -48 A${headWidth + 4} ${headHeight - 36} 0 0 1 ${headWidth + 4} -48 Q${headWidth - 24} ${hairline} 0 ${hairline} T${-headWidth - 4} -48" fill="${face.hair}"/>
    ${rightSide}<g transform="scale(-1 1)">${rightSide}</g>
    <ellipse cy="${mouthY}" rx="${mouthWidth}" ry="${face.lipHeight}" fill="${face.lips}"/>
    <path d="M${-mouthWidth} ${mouthY - 1} Q0 ${mouthY + 4} ${mouthWidth} ${mouthY - 1}" fill="none" stroke="#5a2420" stroke-width="2.5"/>`;
}

export function drawFaceSample({ personSeed, captureSeed }) {
  return frameSample(drawFace(createFaceTraits(FACE_SEEDS[personSeed])), captureSeed);
}
