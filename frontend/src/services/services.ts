import type { ComponentType } from 'react';

import type { AppleSignIn } from './apple-sign-in';
import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './date-time-picker';
import type { DocumentPicker, PhotoFiles, PhotoPicker } from './files';
import type { KeyValueStorage } from './key-value-storage';
import type { PushService, Reminders } from './notifications';

/** Holds session tokens, and nothing else, in the keychain. */
export interface SessionStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** Returns the tokens of signed-out sessions that the server has not revoked yet. */
  getRetiredTokens(): Promise<string[]>;
  setRetiredTokens(tokens: readonly string[]): Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Bytes rather than text, because decoding a download drops its byte order mark. */
  contents: Uint8Array<ArrayBuffer>;
}

/** The system share sheet. Dismissing the sheet is not an error. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface Haptics {
  playSelection(): void;
  playSuccess(): void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface Settings {
  /** The server's origin, without a trailing slash. Invite links use it too. */
  apiUrl: string;
  /** The stores require both links beside a subscription offer. */
  legalUrls: { terms: string; privacy: string };
}

/** Every effect outside the app's process. An entry point supplies the implementations. */
export interface Services extends Settings {
  sessionStore: SessionStore;
  storage: KeyValueStorage;
  /** Returns a random UUID. */
  generateId: () => string;
  connectivity: Connectivity;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  documentPicker: DocumentPicker;
  /** A `fetch` for downloads that rejects when the body is incomplete. Its response has no headers. */
  fetchFile: (request: Request) => Promise<Response>;
  sharing: Sharing;
  clipboard: Clipboard;
  haptics: Haptics;
  /** Opens the app's page in the system settings, after a denied permission. */
  openSettings: () => Promise<void>;
  /** Opens `url` in another app. Rejects when no app handles its scheme. */
  openUrl: (url: string) => Promise<void>;
  appleSignIn: AppleSignIn;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  push: PushService;
  reminders: Reminders;
  billing: Billing;
  crashReporter: CrashReporter;
}
