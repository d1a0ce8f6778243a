import type { Connectivity } from '@/services/connectivity';
import type { PhotoFiles } from '@/services/files';
import type { SessionStore } from '@/services/services';
import type { Unsubscribe } from '@/services/subscription';
import { Observable } from '@/state/observable';

export class MemorySessionStore implements SessionStore {
  token: string | null = null;
  retiredTokens: string[] = [];

  async getToken(): Promise<string | null> {
    return this.token;
  }

  async setToken(token: string): Promise<void> {
    this.token = token;
  }

  async deleteToken(): Promise<void> {
    this.token = null;
  }

  async getRetiredTokens(): Promise<string[]> {
    return this.retiredTokens;
  }

  async setRetiredTokens(tokens: readonly string[]): Promise<void> {
    this.retiredTokens = [...tokens];
  }
}

export class MemoryConnectivity implements Connectivity {
  readonly isOnline = new Observable(true);
  private readonly foregroundCount = new Observable(0);

  onChange(listener: (isOnline: boolean) => void): Unsubscribe {
    listener(this.isOnline.get());
    return this.isOnline.subscribe(() => listener(this.isOnline.get()));
  }

  onForeground(listener: () => void): Unsubscribe {
    return this.foregroundCount.subscribe(listener);
  }

  enterForeground(): void {
    this.foregroundCount.set(this.foregroundCount.get() + 1);
  }
}

// A PNG of one pixel, which the real server accepts.
const IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export class MemoryPhotoFiles implements PhotoFiles {
  readonly savedUris = new Set<string>();

  async savePhoto(userId: string, photoId: string): Promise<void> {
    this.savedUris.add(this.getPhotoUri(userId, photoId));
  }

  getPhotoUri(userId: string, photoId: string): string {
    return `file:///${userId}/${photoId}.jpg`;
  }

  async createFormPart(uri: string): Promise<Blob> {
    if (!this.savedUris.has(uri))
      throw new Error(`no file exists at uri ${uri}`);
    return new Blob([Buffer.from(IMAGE_BASE64, 'base64')], {
      type: 'image/png',
    });
  }

  async deletePhoto(userId: string, photoId: string): Promise<void> {
    this.savedUris.delete(this.getPhotoUri(userId, photoId));
  }

  async eraseUser(userId: string): Promise<void> {
    [...this.savedUris]
      .filter((uri) => uri.includes(userId))
      .forEach((uri) => this.savedUris.delete(uri));
  }
}
