import { fromByteArray, toByteArray } from 'base64-js';

/** Small enough that an interpreter decodes one chunk in a few milliseconds. */
const CHUNK_BYTE_LENGTH = 48 * 1024;
const ARRAY_TYPES = {
  coordinates: Float32Array,
  curveFlags: Uint8Array,
  frame: Float64Array,
  cellOffsets: Uint32Array,
  segmentIndexes: Uint32Array,
};

/** Calls emitChunk with each { layerIndex, field, byteLength, byteOffset, base64 } of snapIndex. */
export function encodeSnapIndex(snapIndex, emitChunk) {
  snapIndex.forEach((layer, layerIndex) => {
    if (!layer) return;
    for (const field of Object.keys(ARRAY_TYPES)) {
      const bytes = new Uint8Array(layer[field].buffer);
      for (let byteOffset = 0; byteOffset < bytes.length; byteOffset += CHUNK_BYTE_LENGTH) {
        const base64 = fromByteArray(bytes.subarray(byteOffset, byteOffset + CHUNK_BYTE_LENGTH));
        emitChunk({ layerIndex, field, byteLength: bytes.length, byteOffset, base64 });
      }
    }
  });
}

/** Returns { addChunk, getSnapIndex }. getSnapIndex wraps the received bytes and copies nothing. */
export function createSnapIndexDecoder() {
  const layers = [];
  return {
    addChunk({ layerIndex, field, byteLength, byteOffset, base64 }) {
      layers[layerIndex] ??= {};
      layers[layerIndex][field] ??= new Uint8Array(byteLength);
      layers[layerIndex][field].set(toByteArray(base64), byteOffset);
    },
    getSnapIndex: () =>
      layers.map((layer) =>
        Object.fromEntries(
          Object.entries(ARRAY_TYPES).map(([field, ArrayType]) => [
            field,
            new ArrayType(layer[field].buffer),
          ]),
        ),
      ),
  };
}
