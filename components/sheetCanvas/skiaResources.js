import { Skia } from '@shopify/react-native-skia';
import { AppError } from '../../lib/AppError';

/** The UI thread may still draw with a resource for a few frames after it is replaced. */
const RELEASE_DELAY_MS = 150;

export function releaseResource(resource) {
  setTimeout(() => resource.dispose(), RELEASE_DELAY_MS);
}

export async function decodeImage(uri) {
  // On Android, Skia.Data.fromURI does not read data: URIs.
  const data = uri.startsWith('data:')
    ? Skia.Data.fromBase64(uri.split(',')[1])
    : await Skia.Data.fromURI(uri);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new AppError('unreadableFile', 'cached tile is not a valid image');
  return image;
}

export function toSvgPath(points, isClosed) {
  return `M${points.map((point) => `${point[0]} ${point[1]}`).join('L')}${isClosed ? 'Z' : ''}`;
}

/** One SVG string costs one native call, where a path builder costs one for each point. */
export function createPath(svgPath) {
  return Skia.Path.MakeFromSVGString(svgPath);
}

/** On the phone, font.getTextWidth truncates each glyph's width to an integer. */
export function measureTextWidth(font, text) {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}
