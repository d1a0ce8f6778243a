import path from 'node:path';

import type { FileChooser, Page } from '@playwright/test';

import type {} from '../../dev/dev-globals';
import type { DevState } from '../../dev/dev-state';
import type { NetworkProxy } from './network-proxy';

const SAMPLE_PHOTO_PATH = path.resolve(__dirname, '../../assets/icon.png');

type TabName = 'Home' | 'Chores' | 'Money' | 'Shopping' | 'Calendar';

/** One simulated phone: a page with its own storage, network and stand-ins. */
export class Device {
  constructor(
    readonly page: Page,
    readonly network: NetworkProxy,
  ) {}

  /** Cold-starts the app, with its storage intact. A `urlPath` such as /join/CODE acts as a link. */
  async launch(urlPath = '/'): Promise<void> {
    await this.page.goto(urlPath);
    await this.page.waitForFunction(() => globalThis.devStore !== undefined);
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async getState(): Promise<DevState> {
    const state = await this.page.evaluate(() =>
      globalThis.devStore?.getState(),
    );
    if (!state) {
      throw new Error('devStore is undefined: the app has not launched');
    }
    return state;
  }

  async updateState(changes: Partial<DevState>): Promise<void> {
    await this.page.evaluate(
      (stateChanges) => globalThis.devStore?.updateState(stateChanges),
      changes,
    );
  }

  async setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    this.network.setMode(isAirplaneMode ? 'refusing' : 'forwarding');
    await this.updateState({ isAirplaneMode });
  }

  async returnToForeground(): Promise<void> {
    await this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  /** Fills the open date or time picker. `value` has the form YYYY-MM-DD or HH:MM. */
  async pickDateTime(value: string): Promise<void> {
    await this.page.getByTestId('date-time-input').fill(value);
    await this.page.getByRole('button', { name: 'Done', exact: true }).click();
  }

  /** Runs `openPicker`, and answers the photo or document picker that it opens with `file`. */
  async pickFile(
    openPicker: () => Promise<void>,
    file: Parameters<FileChooser['setFiles']>[0] = SAMPLE_PHOTO_PATH,
  ): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await openPicker();
    await (await fileChooser).setFiles(file);
  }
}
