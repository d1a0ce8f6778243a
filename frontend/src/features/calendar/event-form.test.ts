import { createI18n } from '@/i18n/create-i18n';

import { buildEvent, TODAY } from '../../../test/state/builders';
import {
  createEventPatch,
  createEventSchema,
  createNewEventValues,
  getShiftedEnd,
  toEventValues,
} from './event-form';

const values = toEventValues(buildEvent());
const reversedValues = { ...values, endAt: `${TODAY}T18:00` };

describe('createNewEventValues', () => {
  it.each([
    ['10:20', `${TODAY}T19:00`, `${TODAY}T20:00`],
    ['22:20', `${TODAY}T23:00`, '2027-01-12T00:00'],
  ])('at %s proposes %s to %s', (time, startAt, endAt) => {
    const now = new Date(`${TODAY}T${time}`);

    expect(createNewEventValues(TODAY, now)).toMatchObject({ startAt, endAt });
  });
});

describe('getShiftedEnd', () => {
  it('keeps the duration across midnight', () => {
    expect(getShiftedEnd(values, '2027-01-31T23:30')).toBe('2027-02-01T00:30');
  });

  it('leaves an end that is before the start', () => {
    expect(getShiftedEnd(reversedValues, `${TODAY}T17:00`)).toBe(
      reversedValues.endAt,
    );
  });
});

describe('createEventSchema', () => {
  const schema = createEventSchema(createI18n().t);

  it('reports an end before the start on the end field', () => {
    expect(schema.safeParse(reversedValues).error?.issues).toMatchObject([
      { path: ['endAt'] },
    ]);
  });

  it('ignores the hidden times of an all-day event', () => {
    expect(schema.safeParse({ ...reversedValues, allDay: true }).success).toBe(
      true,
    );
  });
});

describe('createEventPatch', () => {
  it('leaves the dates out of a location edit', () => {
    expect(createEventPatch(values, { ...values, location: 'Hall' })).toEqual({
      location: 'Hall',
    });
  });

  it('sends plain dates when an event becomes all-day', () => {
    expect(createEventPatch(values, { ...values, allDay: true })).toEqual({
      allDay: true,
      startAt: TODAY,
      endAt: TODAY,
    });
  });
});
