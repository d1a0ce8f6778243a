import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '@/services/services';

import { createDevStore, type DevStore } from '../dev/dev-store';
import { createFakeAppleSignIn } from '../dev/fake-apple-sign-in';
import { createFakeBilling } from '../dev/fake-billing';
import { createFakePush } from '../dev/fake-push';
import { EXAMPLE_LEGAL_URLS } from '../dev/legal-urls';
import { createRecordingServices } from '../dev/recording-services';

/** Returns services without native modules. `store` controls them and records their effects. */
export function createTestServices(
  overrides: Partial<Services> = {},
  store: DevStore = createDevStore(),
): Services {
  return {
    ...createRecordingServices(store),
    apiUrl: 'http://api.invalid',
    legalUrls: EXAMPLE_LEGAL_URLS,
    storage: AsyncStorage,
    generateId: randomUUID,
    photoPicker: { pickPhoto: async () => ({ status: 'cancelled' }) },
    photoFiles: {
      savePhoto: async () => {},
      getPhotoUri: (userId, photoId) => `file:///${userId}/${photoId}.jpg`,
      createFormPart: async () => new Blob(),
      deletePhoto: async () => {},
      eraseUser: async () => {},
    },
    documentPicker: { pickDocument: async () => null },
    fetchFile: (request) => fetch(request),
    sharing: { shareText: jest.fn(), shareFile: jest.fn() },
    appleSignIn: createFakeAppleSignIn(store),
    DateTimePicker: () => null,
    push: createFakePush(store, randomUUID),
    billing: createFakeBilling(store, randomUUID),
    crashReporter: { reportError: jest.fn() },
    ...overrides,
  };
}
