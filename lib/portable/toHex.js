export function toHex(arrayBuffer) {
  return Array.from(new Uint8Array(arrayBuffer), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
}
