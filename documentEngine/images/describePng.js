const COLOR_TYPES = { gray: 0, rgb: 2, palette: 3 };
const SIGNATURE_LENGTH = 8;

function listChunks(bytes) {
  const view = new DataView(bytes.buffer);
  const chunks = [];
  for (let offset = SIGNATURE_LENGTH; chunks.at(-1)?.type !== 'IEND';) {
    const length = view.getUint32(offset);
    const type = String.fromCharCode(...bytes.subarray(offset + 4, offset + 8));
    chunks.push({ type, data: bytes.subarray(offset + 8, offset + 8 + length) });
    offset += length + 12;
  }
  return chunks;
}

function getColorSpace(colorType, chunks) {
  if (colorType === COLOR_TYPES.gray) return '/DeviceGray';
  if (colorType === COLOR_TYPES.rgb) return '/DeviceRGB';
  const palette = chunks.find(({ type }) => type === 'PLTE').data;
  const hex = Array.from(palette, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return `[/Indexed /DeviceRGB ${palette.length / 3 - 1} <${hex}>]`;
}

/**
 * Resolves to the PNG as a PDF image: { width, height, orientation, dictionary, data }, or to null
 * when it is interlaced or transparent, which a PDF image stream cannot express.
 */
export async function describePng(blob) {
  const chunks = listChunks(new Uint8Array(await blob.arrayBuffer()));
  const header = new DataView(chunks[0].data.slice().buffer);
  const [width, height] = [header.getUint32(0), header.getUint32(4)];
  const [bitDepth, colorType, , , isInterlaced] = chunks[0].data.subarray(8);
  const isOpaque =
    Object.values(COLOR_TYPES).includes(colorType) && !chunks.some(({ type }) => type === 'tRNS');
  if (isInterlaced || !isOpaque) return null;

  const colorCount = colorType === COLOR_TYPES.rgb ? 3 : 1;
  const parameters = `/Predictor 15 /Colors ${colorCount} /BitsPerComponent ${bitDepth} /Columns ${width}`;
  return {
    width,
    height,
    orientation: 1,
    dictionary: `/Filter /FlateDecode /DecodeParms << ${parameters} >> /BitsPerComponent ${bitDepth} /ColorSpace ${getColorSpace(colorType, chunks)}`,
    data: new Blob(chunks.filter(({ type }) => type === 'IDAT').map(({ data }) => data)),
  };
}
