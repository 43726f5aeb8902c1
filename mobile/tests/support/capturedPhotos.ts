import { storeCapturedPhoto } from '@/services/photos/photoFiles';

/** Stores a photo file as the camera does, without attaching it to a record. */
export function captureTestPhoto(context) {
  const takenAt = context.clock.now().toISOString();
  return storeCapturedPhoto(context, { uri: 'file:///cache/capture.jpg', takenAt });
}
