import { UPLOAD_TIMEOUT_MS, type Api } from './api';

/**
 * Returns the openapi-fetch options that send `fields` and `file` as multipart/form-data. The
 * generated types declare a binary field as a string, so `body.file` only satisfies them.
 */
export function createMultipartOptions<
  const Fields extends Record<string, string | undefined>,
>(
  fields: Fields,
  file: Blob,
): { body: Fields & { file: string }; bodySerializer: () => FormData } {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) formData.append(name, value);
  }
  formData.append('file', file);
  return { body: { ...fields, file: '' }, bodySerializer: () => formData };
}

/** Uploads a home's photo, or an avatar when `homeId` is absent, and returns its ref. */
export async function uploadPhoto(
  api: Api,
  file: Blob,
  homeId?: string,
): Promise<string> {
  const photo = await api.sendRequest(
    (client) => client.POST('/media', createMultipartOptions({ homeId }, file)),
    UPLOAD_TIMEOUT_MS,
  );
  return photo.ref;
}
