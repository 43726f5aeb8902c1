import sharp from 'sharp';
import { HttpError } from '../http/errors';

const MAX_PHOTO_PIXEL_COUNT = 50_000_000;

export function getPhotoFileKey(orgId: string, photoId: string): string {
  return `${orgId}/photos/${photoId}.jpg`;
}

/** Decodes all of `content`, so that a truncated or corrupt file throws 400. */
export async function requireCompleteJpeg(content: Buffer): Promise<void> {
  try {
    const image = sharp(content, { failOn: 'warning', limitInputPixels: MAX_PHOTO_PIXEL_COUNT });
    const { format } = await image.metadata();
    if (format !== 'jpeg') throw new Error(`format=${format}`);
    await image.resize(64, 64, { fit: 'fill' }).raw().toBuffer();
  } catch (error) {
    throw new HttpError(
      'invalid_photo',
      `File is not a complete JPEG: ${(error as Error).message}`,
    );
  }
}
