// @exodus/bytes takes a global Buffer to mean Node's own TextDecoder. These tests have Node's Buffer
// with Expo's UTF-8 TextDecoder, so the library is loaded as on the phone: without Buffer.
const { Buffer: nodeBuffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
