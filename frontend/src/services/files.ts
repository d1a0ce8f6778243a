export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface PhotoPicker {
  /** A picked photo is a resized JPEG in a cache that the system may purge. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
}

/**
 * Durable copies of photos that wait for upload. Persist `photoId`, never the
 * URI: iOS moves the app's directory on every update.
 */
export interface PhotoFiles {
  savePhoto(userId: string, photoId: string, sourceUri: string): Promise<void>;
  /** Returns the URI with which an image view displays a saved photo. */
  getPhotoUri(userId: string, photoId: string): string;
  /**
   * Returns a value for `FormData.append`, for a saved photo's URI or a picked
   * one. Rejects when the file is missing.
   */
  createFormPart(uri: string): Promise<Blob>;
  /** Succeeds when the photo does not exist. */
  deletePhoto(userId: string, photoId: string): Promise<void>;
  /** Deletes the user's saved photos and every cached download. */
  eraseUser(userId: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  /** A value for `FormData.append`. It can be sent more than once. */
  formPart: Blob;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
