import { CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { deleteIfPresent, moveFile } from './files';
import type { ViewfinderProps } from './types/deviceAdapters';

/** Keeps only the latest full-resolution capture in the cache, and returns its new URI. */
function replacePreviousCapture(capturedFile: File): string {
  const directory = new Directory(Paths.cache, 'capture');
  const destination = new File(directory, capturedFile.name);
  deleteIfPresent(directory);
  moveFile(capturedFile, destination);
  return destination.uri;
}

export function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraView = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraView.current?.takePictureAsync();
      if (!picture) throw new Error('takePicture was called on an unmounted Viewfinder');
      return replacePreviousCapture(new File(picture.uri));
    },
  }));

  return (
    <CameraView
      ref={cameraView}
      facing="back"
      enableTorch={isTorchOn}
      // The app is locked to portrait, so iOS would otherwise save a landscape photo rotated.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
