import { ImageManipulator } from 'expo-image-manipulator';
import { photoFiles } from '@/adapters/photoFiles';
import {
  Directory,
  File,
  fileContents,
  mockDownload,
  Paths,
  resetFileSystem,
  writeFile,
} from './support/fakeFileSystem';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./support/fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const CAPTURE_URI = 'file:///cache/capture.jpg';
const PHOTO_PATH = 'photos/user-1/photo-1.jpg';
const PHOTO_URI = `file:///documents/${PHOTO_PATH}`;
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0x01, 0x02, 0xff, 0xd9);

beforeEach(resetFileSystem);

describe('importPhoto', () => {
  function mockCapture({ width = 4000, height = 3000, savedBytes = JPEG_BYTES } = {}) {
    writeFile(CAPTURE_URI, 'full-resolution photo');
    const saveAsync = jest.fn(async () => {
      writeFile('file:///cache/resized.jpg', savedBytes);
      return { uri: 'file:///cache/resized.jpg' };
    });
    const image = { width, height, saveAsync, release: jest.fn() };
    const context = {
      resize: jest.fn(),
      renderAsync: jest.fn(async () => image),
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, image };
  }

  it('stores the resized photo in the document directory', async () => {
    mockCapture();

    await photoFiles.importPhoto(CAPTURE_URI, PHOTO_PATH);

    expect(fileContents.get(PHOTO_URI)).toBe(JPEG_BYTES);
  });

  it('keeps the capture, so that a failed save can be retried', async () => {
    mockCapture();

    await photoFiles.importPhoto(CAPTURE_URI, PHOTO_PATH);

    expect([...fileContents.keys()]).toEqual([CAPTURE_URI, PHOTO_URI]);
  });

  it.each([
    [4000, 3000, { width: 1600 }],
    [3000, 4000, { height: 1600 }],
    [900, 1601, { height: 1600 }],
  ])('reduces the long side of a %i × %i photo', async (width, height, expectedSize) => {
    const { context } = mockCapture({ width, height });

    await photoFiles.importPhoto(CAPTURE_URI, PHOTO_PATH);

    expect(context.resize.mock.calls).toEqual([[expectedSize]]);
  });

  it.each([
    [1600, 1200],
    [480, 640],
  ])('does not resize a %i × %i photo', async (width, height) => {
    const { context } = mockCapture({ width, height });

    await photoFiles.importPhoto(CAPTURE_URI, PHOTO_PATH);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it.each([0, 4])('rejects a file that full storage truncated to %i bytes', async (byteCount) => {
    mockCapture({ savedBytes: JPEG_BYTES.slice(0, byteCount) });

    await expect(photoFiles.importPhoto(CAPTURE_URI, PHOTO_PATH)).rejects.toThrow('truncated');

    expect([...fileContents.keys()]).toEqual([CAPTURE_URI]);
  });

  it('releases the context when the capture cannot be decoded', async () => {
    const { context } = mockCapture();
    context.renderAsync.mockRejectedValue(new Error('Could not load'));

    await expect(photoFiles.importPhoto(CAPTURE_URI, PHOTO_PATH)).rejects.toThrow('Could not load');

    expect(context.release).toHaveBeenCalledTimes(1);
  });

  it('releases both rendered images when saving fails', async () => {
    const { image } = mockCapture();
    image.saveAsync.mockRejectedValue(new Error('No space left'));

    await expect(photoFiles.importPhoto(CAPTURE_URI, PHOTO_PATH)).rejects.toThrow('No space left');

    expect(image.release).toHaveBeenCalledTimes(2);
  });
});

describe('downloadPhoto', () => {
  const source = {
    url: 'https://api.example.com/photos/1',
    headers: { Authorization: 'Bearer a' },
  };

  it('sends the headers of the source', async () => {
    mockDownload({ content: JPEG_BYTES });

    await photoFiles.downloadPhoto(source, PHOTO_PATH);

    expect(File.downloadFileAsync).toHaveBeenCalledWith(source.url, expect.any(File), {
      headers: source.headers,
    });
  });

  it('stores one complete file when the photo is downloaded twice at once', async () => {
    mockDownload({ content: JPEG_BYTES });

    await Promise.all([
      photoFiles.downloadPhoto(source, PHOTO_PATH),
      photoFiles.downloadPhoto(source, PHOTO_PATH),
    ]);

    expect([...fileContents]).toEqual([[PHOTO_URI, JPEG_BYTES]]);
  });

  it('leaves no file when the connection drops part-way', async () => {
    mockDownload({ content: JPEG_BYTES.slice(0, 3), error: new Error('Connection reset') });

    await expect(photoFiles.downloadPhoto(source, PHOTO_PATH)).rejects.toThrow('Connection reset');

    expect([...fileContents]).toEqual([]);
  });
});

describe('stored files', () => {
  it('finds no URI for an absent file', async () => {
    expect(await photoFiles.findUri(PHOTO_PATH)).toBeNull();
  });

  it('finds a photo after an app update has moved the document directory', async () => {
    Paths.document = new Directory('file:///new-container');
    fileContents.set(`file:///new-container/${PHOTO_PATH}`, JPEG_BYTES);

    expect(await photoFiles.findUri(PHOTO_PATH)).toBe(`file:///new-container/${PHOTO_PATH}`);
  });

  it('puts the photo id before the typed file part in an upload body', async () => {
    const appendPart = jest.spyOn(FormData.prototype, 'append');

    await photoFiles.createUploadBody('photo-1', PHOTO_PATH);

    expect(appendPart.mock.calls).toEqual([
      ['photoId', 'photo-1'],
      ['file', { uri: PHOTO_URI, name: 'photo-1.jpg', type: 'image/jpeg' }],
    ]);
  });

  it('lists the relative paths of the files directly in a directory', async () => {
    writeFile(PHOTO_URI, JPEG_BYTES);
    writeFile('file:///documents/photos/user-1/nested/photo-2.jpg', JPEG_BYTES);

    expect(await photoFiles.listPaths('photos/user-1')).toEqual([PHOTO_PATH]);
  });

  it('lists nothing for an absent directory', async () => {
    expect(await photoFiles.listPaths('photos/user-1')).toEqual([]);
  });

  it('deletes a file', async () => {
    writeFile(PHOTO_URI, JPEG_BYTES);

    await photoFiles.deleteFile(PHOTO_PATH);

    expect([...fileContents]).toEqual([]);
  });

  it('ignores the deletion of an absent file', async () => {
    await expect(photoFiles.deleteFile(PHOTO_PATH)).resolves.toBeUndefined();
  });
});
