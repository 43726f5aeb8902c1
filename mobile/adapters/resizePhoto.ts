import { MAX_PHOTO_SIDE_PIXELS } from '@fieldvouch/domain';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.8;

/**
 * Writes a JPEG copy of `sourceUri` to the cache, with its long side reduced to at most
 * `MAX_PHOTO_SIDE_PIXELS`, and resolves its URI.
 */
export async function resizePhoto(sourceUri: string): Promise<string> {
  // Each context and image holds a native bitmap until it is released.
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const originalImage = await context.renderAsync();
    const { width, height } = originalImage;
    originalImage.release();
    if (Math.max(width, height) > MAX_PHOTO_SIDE_PIXELS) {
      context.resize({ [width > height ? 'width' : 'height']: MAX_PHOTO_SIDE_PIXELS });
    }

    const resizedImage = await context.renderAsync();
    const { uri } = await resizedImage
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => resizedImage.release());
    return uri;
  } finally {
    context.release();
  }
}
