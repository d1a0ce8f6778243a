import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';

import { fetchFile } from '@/services/device/fetch-file';
import { generateId } from '@/services/device/generate-id';
import { devicePhotoPicker } from '@/services/device/photo-picker';
import type { PickedDocument } from '@/services/files';
import type { Services, Settings, SharedFile } from '@/services/services';

import type { DevStore } from '../dev-store';
import { createFakeAppleSignIn } from '../fake-apple-sign-in';
import { createRecordingServices } from '../recording-services';
import { preserveCoveredScreenLayout } from './covered-screen-layout';
import { BrowserDateTimePicker } from './date-time-picker';
import { simulateFontScale } from './font-scale';
import { createLargeStorage } from './large-storage';
import { loadBrowserPhotoFiles } from './photo-files';

async function pickDocument(): Promise<PickedDocument | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file
    ? { name: file.name, sizeBytes: file.size, formPart: file }
    : null;
}

async function downloadFile(file: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = file.fileName;
  link.href = URL.createObjectURL(
    new Blob([file.contents], { type: file.mimeType }),
  );
  link.click();
}

/** Stand-ins for the device modules that a browser lacks. */
export async function loadBrowserServices(
  store: DevStore,
): Promise<
  Omit<Services, keyof Settings | 'billing' | 'push' | 'crashReporter'>
> {
  preserveCoveredScreenLayout();
  simulateFontScale(store);
  return {
    ...createRecordingServices(store),
    storage: store.getState().hasLargeStorage
      ? createLargeStorage()
      : AsyncStorage,
    generateId,
    photoPicker: {
      pickPhoto: async (source) =>
        store.getState().isPhotoPermissionDenied
          ? { status: 'permissionDenied' }
          : devicePhotoPicker.pickPhoto(source),
    },
    photoFiles: await loadBrowserPhotoFiles(),
    documentPicker: { pickDocument },
    fetchFile,
    sharing: {
      shareText: async (text) =>
        store.updateState({
          sharedTexts: [...store.getState().sharedTexts, text],
        }),
      shareFile: downloadFile,
    },
    appleSignIn: createFakeAppleSignIn(store),
    DateTimePicker: BrowserDateTimePicker,
  };
}
