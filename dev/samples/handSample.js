import { createRandom } from './random.js';
import { frameSample } from './sampleFrame.js';

const CREASE_COUNT = 90;

// From the thumb to the little finger.
const FINGERS = [
  { base: [-58, 150], tip: [-172, 22], width: 56 },
  { base: [-52, 0], tip: [-88, -200], width: 45 },
  { base: [2, -10], tip: [2, -236], width: 46 },
  { base: [52, 0], tip: [80, -208], width: 43 },
  { base: [92, 26], tip: [154, -126], width: 38 },
];

function drawFinger({ base: [baseX, baseY], tip: [tipX, tipY], width }, getSkin) {
  const joints = [0.45, 0.76].map((fraction) => {
    const [x, y] = [baseX + (tipX - baseX) * fraction, baseY + (tipY - baseY) * fraction];
    return `<path d="M${x - 13} ${y} h26" stroke="${getSkin(16)}" stroke-width="2.5"/>`;
  });
  return `<path d="M${baseX} ${baseY} L${tipX} ${tipY}" stroke="${getSkin(0)}" stroke-width="${width}"/>${joints.join('')}`;
}

function drawCrease({ between }, getSkin) {
  const [x, y] = [between(-48, 82), between(10, 190)];
  const curve = `M-32 0 Q0 ${between(-18, 18)} 32 0`;
  return `<path d="${curve}" transform="translate(${x} ${y}) rotate(${between(0, 180)})" fill="none" stroke="${getSkin(between(2, 5))}" stroke-width="${between(2, 4)}"/>`;
}

function drawPrincipalLines({ between }, getSkin, angleDegrees) {
  const lines = [
    `M-66 ${between(45, 65)} Q${between(10, 40)} 100 ${between(-10, 20)} 205`,
    `M-66 ${between(35, 50)} Q20 ${between(55, 80)} 84 ${between(95, 135)}`,
    `M-24 ${between(0, 20)} Q30 ${between(40, 60)} 108 ${between(50, 70)}`,
  ];
  return `<path d="${lines.join(' ')}" transform="rotate(${angleDegrees} 20 90)" fill="none" stroke="${getSkin(8)}" stroke-width="3"/>`;
}

export function drawHandSample({ personSeed, captureSeed }) {
  const random = createRandom(personSeed);
  const skinLightness = random.between(62, 72);
  const getSkin = (shade) => `hsl(22, 48%, ${skinLightness - shade}%)`;
  const hand = `
    ${FINGERS.map((finger) => drawFinger(finger, getSkin)).join('')}
    <path d="M-78 -20 Q20 -60 112 10 Q128 140 84 226 L90 380 H-56 L-50 228 Q-104 180 -84 90 Z" fill="${getSkin(0)}"/>
    ${Array.from({ length: CREASE_COUNT }, () => drawCrease(random, getSkin)).join('')}
    ${drawPrincipalLines(random, getSkin, -18 * personSeed)}`;
  return frameSample(hand, captureSeed);
}
