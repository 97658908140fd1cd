import { readBlobBytes } from '../files';

const EXIF_MARKER = 0xffe1;
const ADOBE_MARKER = 0xffee;
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const EXIF_SIGNATURE = 0x45786966;
const ORIENTATION_TAG = 0x0112;
const COLOR_SPACES = { 1: '/DeviceGray', 3: '/DeviceRGB', 4: '/DeviceCMYK' };

function readOrientation(segment) {
  if (segment.getUint32(0) !== EXIF_SIGNATURE) return null;
  const tiff = new DataView(segment.buffer, 6);
  const isLittleEndian = tiff.getUint16(0) === 0x4949;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = directoryOffset + 2 + index * 12;
    if (tiff.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG)
      return tiff.getUint16(entryOffset + 8, isLittleEndian);
  }
  return null;
}

/** Returns the JPEG as a PDF image: { width, height, orientation, dictionary, data }. */
export function describeJpeg(blob) {
  const readView = (start, length) => new DataView(readBlobBytes(blob, start, length).buffer);
  let orientation = 1;
  let isAdobe = false;
  for (let offset = 2; ;) {
    const header = readView(offset, 4);
    const [marker, length] = [header.getUint16(0), header.getUint16(2)];
    const segment = readView(offset + 4, length - 2);
    if (marker === EXIF_MARKER) orientation = readOrientation(segment) ?? orientation;
    if (marker === ADOBE_MARKER) isAdobe = true;
    if (FRAME_MARKERS.includes(marker)) {
      const componentCount = segment.getUint8(5);
      // Adobe writes CMYK inverted.
      const decode = componentCount === 4 && isAdobe ? '/Decode [1 0 1 0 1 0 1 0]' : '';
      const dictionary = `/Filter /DCTDecode /BitsPerComponent 8 /ColorSpace ${COLOR_SPACES[componentCount]} ${decode}`;
      return {
        width: segment.getUint16(3),
        height: segment.getUint16(1),
        orientation,
        dictionary,
        data: blob,
      };
    }
    offset += 2 + length;
  }
}
