const DECIMAL_PLACE_COUNT = 6;

const POINT_DECIMAL_PAIR = /^(-?\d+\.\d+)\s*[\s,;]\s*(-?\d+\.\d+)$/;
// Maps in Vietnamese write "21,0285, 105,8542".
const COMMA_DECIMAL_PAIR = /^(-?\d+,\d+)\s*[\s,;]\s*(-?\d+,\d+)$/;

/** Returns `{ lat, lng }` from a typed or pasted pair of decimal degrees, or null. */
export function parseCoordinates(text) {
  const pairText = text.replace(/[()]/g, '').trim();
  const match = pairText.match(POINT_DECIMAL_PAIR) ?? pairText.match(COMMA_DECIMAL_PAIR);
  if (!match) return null;
  const [lat, lng] = match.slice(1).map((degrees) => Number(degrees.replace(',', '.')));
  return { lat, lng };
}

export function formatCoordinates({ lat, lng }) {
  return [lat, lng].map((degrees) => degrees.toFixed(DECIMAL_PLACE_COUNT)).join(', ');
}
