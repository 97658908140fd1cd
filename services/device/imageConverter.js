import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const imageConverter = {
  /** Resolves to the URI of a JPEG copy of a HEIC image, with its EXIF orientation applied. */
  async convertToJpeg(uri) {
    const context = ImageManipulator.manipulate(uri);
    const image = await context.renderAsync();
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
    context.release();
    image.release();
    return result.uri;
  },
};
