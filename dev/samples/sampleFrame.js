import { createRandom } from './random.js';

/** Returns a 480x640 SVG of `content`, whose origin is the centre, posed and lit by `captureSeed`. */
export function frameSample(content, captureSeed) {
  const { between } = createRandom(captureSeed);
  const pose = `translate(${between(228, 252)} ${between(308, 332)}) rotate(${between(-4, 4)}) scale(${between(0.97, 1.03)})`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="640" viewBox="0 0 480 640">
    <rect width="480" height="640" fill="hsl(212, 22%, ${between(70, 78)}%)"/>
    <g transform="${pose}" stroke-linecap="round" stroke-linejoin="round">${content}</g>
  </svg>`;
}
