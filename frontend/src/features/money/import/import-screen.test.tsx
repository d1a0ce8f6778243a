import { act, fireEvent, screen } from '@testing-library/react-native';

import type { ImportReport } from '@/api/types';
import type { ScreenProps } from '@/navigation/params';
import { StateProvider } from '@/state/state-provider';

import { renderWithProviders } from '../../../../test/render-with-providers';
import { createJsonResponse } from '../../../../test/state/stub-server';
import {
  createTestDevice,
  type TestDevice,
} from '../../../../test/state/test-device';
import { ImportScreen } from './import-screen';

const FILE = { name: 'export.csv', sizeBytes: 0, formPart: new Blob() };
const EMPTY_REPORT: ImportReport = {
  columns: [{ name: 'B. Okafor', userId: null, netMinor: 0 }],
  expenseCount: 0,
  settlementCount: 0,
  duplicateCount: 0,
  missingCount: 0,
  skippedRows: [],
};
const CHANGED_REPORT: ImportReport = {
  ...EMPTY_REPORT,
  skippedRows: [
    {
      line: 2,
      description: 'Tea',
      currency: 'EUR',
      reason: 'changedSinceImport',
    },
  ],
};

async function pressElement(
  role: 'button' | 'radio',
  name: string | RegExp,
): Promise<void> {
  const element = await screen.findByRole(role, { name }, { timeout: 30_000 });
  await act(async () => fireEvent.press(element));
}

/** Picks a file. The server answers each preview with the next of `reports`. */
async function renderPreview(...reports: ImportReport[]): Promise<TestDevice> {
  const device = await createTestDevice();
  device.server.handleRequest = ({ path }) =>
    path.endsWith('/preview') ? createJsonResponse(reports.shift()) : undefined;
  renderWithProviders(
    <StateProvider manager={device.manager}>
      <ImportScreen {...({} as ScreenProps<'Import'>)} />
    </StateProvider>,
    { documentPicker: { pickDocument: async () => FILE } },
  );
  await pressElement('button', 'Choose a file');
  return device;
}

async function mapColumnToBen(): Promise<void> {
  await pressElement('button', /B\. Okafor/);
  await pressElement('radio', /Ben/);
}

// With real timers, a sheet's animation would update outside act().
beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

it('warns about rows that changed since their import', async () => {
  await renderPreview(CHANGED_REPORT);

  expect(
    await screen.findByText('1 imported row has changed'),
  ).toBeOnTheScreen();
});

it('warns about imported rows that the file no longer has', async () => {
  await renderPreview({ ...EMPTY_REPORT, duplicateCount: 1, missingCount: 2 });

  expect(
    await screen.findByText('2 imported rows are missing'),
  ).toBeOnTheScreen();
});

it('shows the counts under the new mapping once a renamed member is matched', async () => {
  await renderPreview(CHANGED_REPORT, { ...EMPTY_REPORT, duplicateCount: 1 });

  await mapColumnToBen();

  expect(
    await screen.findByText(/^1 row was imported before/),
  ).toBeOnTheScreen();
});

it('uploads a first import only once while its names are matched', async () => {
  const { server } = await renderPreview({ ...EMPTY_REPORT, expenseCount: 1 });

  await mapColumnToBen();

  await screen.findByText('Matched to Ben');
  expect(
    server.requests.filter(({ path }) => path.endsWith('/preview')),
  ).toHaveLength(1);
});
