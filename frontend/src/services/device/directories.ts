import { Directory, Paths } from 'expo-file-system';

export function getPhotoDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'photos', userId);
}

export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Lists the caches that hold copies of picked or shared files. */
export function listTemporaryDirectories(): Directory[] {
  const libraryCaches = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];
  return [
    getExportDirectory(),
    ...libraryCaches.map((name) => new Directory(Paths.cache, name)),
  ];
}
