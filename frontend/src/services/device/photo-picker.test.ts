import * as ImagePicker from 'expo-image-picker';

import { devicePhotoPicker } from './photo-picker';

const mockResize = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        saveAsync: async ({ format }: { format: string }) => ({
          uri: `file:///encoded.${format}`,
        }),
      }),
    }),
  },
}));

function selectLibraryPhoto(width: number, height: number): void {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///original.heic', width, height }],
  });
}

beforeEach(() => jest.clearAllMocks());

it('reports a denied camera permission', async () => {
  expect(await devicePhotoPicker.pickPhoto('camera')).toEqual({
    status: 'permissionDenied',
  });
});

it('reports a cancelled picker', async () => {
  jest
    .mocked(ImagePicker.launchImageLibraryAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhoto('library')).toEqual({
    status: 'cancelled',
  });
});

it('converts the photo to JPEG', async () => {
  selectLibraryPhoto(800, 600);

  expect(await devicePhotoPicker.pickPhoto('library')).toEqual({
    status: 'picked',
    uri: 'file:///encoded.jpeg',
  });
});

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])(
  'limits the longer edge of a %i × %i photo',
  async (width, height, expectedSize) => {
    selectLibraryPhoto(width, height);

    await devicePhotoPicker.pickPhoto('library');

    expect(mockResize).toHaveBeenCalledWith(expectedSize);
  },
);

it('does not enlarge a small photo', async () => {
  selectLibraryPhoto(800, 600);

  await devicePhotoPicker.pickPhoto('library');

  expect(mockResize).not.toHaveBeenCalled();
});
