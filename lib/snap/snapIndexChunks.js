import { fromByteArray, toByteArray } from 'base64-js';
import Flatbush from 'flatbush';

/** Small enough that an interpreter decodes one chunk in a few milliseconds. */
const CHUNK_BYTE_LENGTH = 48 * 1024;

/** Calls emitChunk with each { layerIndex, field, byteLength, byteOffset, base64 } of snapIndex. */
export function encodeSnapIndex(snapIndex, emitChunk) {
  snapIndex.forEach((layer, layerIndex) => {
    if (!layer) return;
    const { coordinates, curveFlags, tree } = layer;
    const buffers = {
      coordinates: coordinates.buffer,
      curveFlags: curveFlags.buffer,
      tree: tree.data,
    };
    for (const [field, buffer] of Object.entries(buffers)) {
      const bytes = new Uint8Array(buffer);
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
      layers.map(({ coordinates, curveFlags, tree }) => ({
        coordinates: new Float32Array(coordinates.buffer),
        curveFlags,
        tree: Flatbush.from(tree.buffer),
      })),
  };
}
