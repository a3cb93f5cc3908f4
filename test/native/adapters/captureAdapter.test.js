import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { captureAdapter } from '../../../src/adapters/captureAdapter.js';

jest.mock('expo-camera', () => ({}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockCamera(size) {
  const picture = { ...size, release: jest.fn() };
  const image = {
    saveAsync: jest.fn().mockResolvedValue({ uri: 'file:///cache/scaled.jpg', base64: '/9j/' }),
    release: jest.fn(),
  };
  const manipulation = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn().mockResolvedValue(image),
    release: jest.fn(),
  };
  const deletedUris = [];
  ImageManipulator.manipulate.mockReturnValue(manipulation);
  File.mockImplementation((uri) => ({ delete: () => deletedUris.push(uri) }));
  const camera = { takePictureAsync: jest.fn().mockResolvedValue(picture) };
  return { camera, picture, manipulation, image, deletedUris };
}

test.each([
  [{ width: 3024, height: 4032 }, { originX: 0, originY: 0, width: 3024, height: 4032 }, 640],
  [{ width: 1080, height: 1920 }, { originX: 0, originY: 240, width: 1080, height: 1440 }, 640],
  [{ width: 640, height: 480 }, { originX: 140, originY: 0, width: 360, height: 480 }, 480],
])(
  'a picture of %j is cropped to the preview and never enlarged',
  async (size, rectangle, height) => {
    const { camera, manipulation } = mockCamera(size);
    expect(await captureAdapter.takeImage(camera, 'face')).toBe('/9j/');
    expect(manipulation.crop).toHaveBeenCalledWith(rectangle);
    expect(manipulation.resize).toHaveBeenCalledWith({ height });
  },
);

test('the full picture is never saved, and the scaled file is deleted', async () => {
  const { camera, deletedUris } = mockCamera({ width: 3024, height: 4032 });
  await captureAdapter.takeImage(camera, 'fingerprint');
  expect(camera.takePictureAsync.mock.lastCall[0].pictureRef).toBe(true);
  expect(deletedUris).toEqual(['file:///cache/scaled.jpg']);
});

test('a failed encoding rejects and releases every native image', async () => {
  const { camera, picture, manipulation, image } = mockCamera({ width: 3024, height: 4032 });
  image.saveAsync.mockRejectedValue(new Error('no space left'));
  await expect(captureAdapter.takeImage(camera, 'hand')).rejects.toThrow('no space left');
  for (const { release } of [picture, manipulation, image])
    expect(release).toHaveBeenCalledTimes(1);
});
