import { del, entries, set } from 'idb-keyval';

import type { PhotoFiles } from '@/services/files';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps photos in IndexedDB, so that they survive a page reload. */
export async function loadBrowserPhotoFiles(): Promise<PhotoFiles> {
  const storedPhotos = await entries<string, Blob>();
  const urisByKey = new Map(
    storedPhotos.map(([key, blob]) => [key, URL.createObjectURL(blob)]),
  );

  async function deleteKey(key: string): Promise<void> {
    urisByKey.delete(key);
    await del(key);
  }

  return {
    async savePhoto(userId, photoId, sourceUri) {
      const blob = await readBlob(sourceUri);
      await set(`${userId}/${photoId}`, blob);
      urisByKey.set(`${userId}/${photoId}`, URL.createObjectURL(blob));
    },
    getPhotoUri: (userId, photoId) =>
      urisByKey.get(`${userId}/${photoId}`) ?? 'blob:missing',
    createFormPart: readBlob,
    deletePhoto: (userId, photoId) => deleteKey(`${userId}/${photoId}`),
    async eraseUser(userId) {
      const keys = [...urisByKey.keys()].filter((key) =>
        key.startsWith(`${userId}/`),
      );
      await Promise.all(keys.map(deleteKey));
    },
  };
}
