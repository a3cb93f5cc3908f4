export function xorBytes(left, right) {
  return left.map((byte, index) => byte ^ right[index]);
}

export function rotateBytes([first, ...rest]) {
  return Uint8Array.of(...rest, first);
}

export function readInteger(bytes) {
  return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
}

export function writeInteger(value, byteCount) {
  return Uint8Array.from({ length: byteCount }, (_, index) => value >>> (8 * index));
}

function computeReflectedCrc(bytes, polynomial, initialValue) {
  let register = initialValue;
  for (let bitIndex = 0; bitIndex < bytes.length * 8; bitIndex += 1) {
    const feedback = (register ^ (bytes[bitIndex >> 3] >> (bitIndex & 7))) & 1;
    register = (register >>> 1) ^ (feedback * polynomial);
  }
  return register;
}

export function computeCrc16(bytes) {
  return writeInteger(computeReflectedCrc(bytes, 0x8408, 0x6363), 2);
}

export function computeCrc32(bytes) {
  return writeInteger(computeReflectedCrc(bytes, 0xedb88320, 0xffffffff), 4);
}
