import * as Sentry from '@sentry/react-native';

import { createCrashReporter, redactEvent } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const SECRET = 'Rent for Maya';
const stacktrace = { frames: [{ function: 'saveExpense', lineno: 12 }] };
const event: Sentry.ErrorEvent = {
  type: undefined,
  message: SECRET,
  user: { email: SECRET },
  request: { headers: { Authorization: SECRET } },
  extra: { body: SECRET },
  breadcrumbs: [{ message: SECRET }],
  contexts: {
    device: { name: SECRET, model: 'Pixel 9' },
    form: { title: SECRET },
  },
  exception: { values: [{ type: 'TypeError', value: SECRET, stacktrace }] },
};

beforeEach(() => jest.clearAllMocks());

it('leaves Sentry off without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('redacts every event when a DSN is set', () => {
  createCrashReporter('https://key@sentry.invalid/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ beforeSend: redactEvent }),
  );
});

it('removes free text from every part of an event', () => {
  expect(JSON.stringify(redactEvent(event))).not.toContain(SECRET);
});

it('keeps the error type and its stack', () => {
  expect(redactEvent(event).exception?.values).toEqual([
    { type: 'TypeError', stacktrace },
  ]);
});
