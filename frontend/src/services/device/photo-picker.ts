import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../files';

// Large enough to read a receipt, and about 300 KB as a JPEG.
const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

async function encodeJpeg(
  asset: ImagePicker.ImagePickerAsset,
): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_EDGE_PIXELS) {
    context.resize(
      asset.width >= asset.height
        ? { width: MAX_EDGE_PIXELS }
        : { height: MAX_EDGE_PIXELS },
    );
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  return uri;
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  // The system's library picker runs outside the app and needs no permission.
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) {
      return { status: 'permissionDenied' };
    }
  }

  const launchPicker =
    source === 'camera'
      ? ImagePicker.launchCameraAsync
      : ImagePicker.launchImageLibraryAsync;
  const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
  return asset
    ? { status: 'picked', uri: await encodeJpeg(asset) }
    : { status: 'cancelled' };
}

export const devicePhotoPicker: PhotoPicker = { pickPhoto };
