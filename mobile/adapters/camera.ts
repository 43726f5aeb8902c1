import { Camera } from 'expo-camera';
import { createPermissionAdapter } from './permissions';
import type { CameraAdapter } from './types/deviceAdapters';
import { Viewfinder } from './Viewfinder';

export const camera: CameraAdapter = {
  ...createPermissionAdapter(
    Camera.getCameraPermissionsAsync,
    Camera.requestCameraPermissionsAsync,
  ),
  Viewfinder,
};
