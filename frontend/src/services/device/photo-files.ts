import { type Directory, File } from 'expo-file-system';
import { Image } from 'expo-image';

import type { PhotoFiles } from '../files';
import { getPhotoDirectory, listTemporaryDirectories } from './directories';

function getPhotoFile(userId: string, photoId: string): File {
  return new File(getPhotoDirectory(userId), `${photoId}.jpg`);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export const devicePhotoFiles: PhotoFiles = {
  async savePhoto(userId, photoId, sourceUri) {
    getPhotoDirectory(userId).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(getPhotoFile(userId, photoId), {
      overwrite: true,
    });
  },

  getPhotoUri: (userId, photoId) => getPhotoFile(userId, photoId).uri,

  async createFormPart(uri) {
    // Expo's fetch rejects React Native's {uri, name, type} parts, and reads a File.
    const file = new File(uri);
    if (!file.exists) {
      throw new Error(`no file exists at uri ${uri}`);
    }
    return file;
  },

  async deletePhoto(userId, photoId) {
    deleteIfPresent(getPhotoFile(userId, photoId));
  },

  async eraseUser(userId) {
    deleteIfPresent(getPhotoDirectory(userId));
    listTemporaryDirectories().forEach(deleteIfPresent);
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
