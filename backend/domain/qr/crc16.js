const POLYNOMIAL = 0x1021;

/** Returns the CRC-16/CCITT-FALSE of the UTF-8 bytes of `text`, as four upper-case hex digits. */
export function calculateCrc16(text) {
  let crc = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    crc ^= byte << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ POLYNOMIAL : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}
