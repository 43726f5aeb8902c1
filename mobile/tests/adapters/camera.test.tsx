import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '@/adapters/camera';
import { fileContents, resetFileSystem, writeFile } from './support/fakeFileSystem';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));

describe('camera permission', () => {
  it('is read from expo-camera', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });

    expect(await camera.getPermission()).toBe('granted');
  });

  it('is requested from expo-camera', async () => {
    Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

    expect(await camera.requestPermission()).toBe('denied');
  });
});

describe('Viewfinder', () => {
  const takePictureAsync = jest.fn();

  beforeEach(resetFileSystem);

  function renderViewfinder(props) {
    const ref = createRef();
    render(<camera.Viewfinder ref={ref} {...props} />, {
      createNodeMock: () => ({ takePictureAsync }),
    });
    return ref.current;
  }

  function mockNextPicture(content) {
    const uri = `file:///cache/Camera/${content}.jpg`;
    writeFile(uri, content);
    takePictureAsync.mockResolvedValueOnce({ uri });
  }

  it('reports when the camera is ready', () => {
    const onReady = jest.fn();
    renderViewfinder({ onReady });

    fireEvent(screen.root, 'cameraReady');

    expect(onReady).toHaveBeenCalledTimes(1);
  });

  it('reports a camera that fails to start', () => {
    const onError = jest.fn();
    renderViewfinder({ onError });

    fireEvent(screen.root, 'mountError', { message: 'Camera is in use' });

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('turns the torch on', () => {
    renderViewfinder({ isTorchOn: true });

    expect(screen.root).toHaveProp('enableTorch', true);
  });

  it('resolves the URI of the captured file', async () => {
    const viewfinder = renderViewfinder();
    mockNextPicture('gauge');

    expect(fileContents.get(await viewfinder.takePicture())).toBe('gauge');
  });

  it('deletes the previous capture on a retake', async () => {
    const viewfinder = renderViewfinder();
    mockNextPicture('first');
    await viewfinder.takePicture();
    mockNextPicture('second');

    await viewfinder.takePicture();

    expect([...fileContents.values()]).toEqual(['second']);
  });

  it('rejects when the capture fails', async () => {
    const viewfinder = renderViewfinder();
    takePictureAsync.mockRejectedValueOnce(new Error('Failed to capture image'));

    await expect(viewfinder.takePicture()).rejects.toThrow('Failed to capture image');
  });

  it('rejects a capture after it is unmounted', async () => {
    const viewfinder = renderViewfinder();
    screen.unmount();

    await expect(viewfinder.takePicture()).rejects.toThrow('unmounted');
  });
});
