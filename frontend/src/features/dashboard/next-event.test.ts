import { buildEvent, TODAY } from '../../../test/state/builders';
import { findNextEvent } from './next-event';

describe('findNextEvent', () => {
  const tonight = buildEvent();
  const tomorrow = buildEvent({
    startAt: '2027-01-12T08:00',
    endAt: '2027-01-12T09:00',
  });

  it('returns an event that is in progress', () => {
    const now = new Date(`${TODAY}T19:30`);

    expect(findNextEvent([tomorrow, tonight], now)).toBe(tonight);
  });

  it('skips an event that has ended', () => {
    const now = new Date(`${TODAY}T20:01`);

    expect(findNextEvent([tomorrow, tonight], now)).toBe(tomorrow);
  });

  it('returns an all-day event until midnight', () => {
    const allDay = buildEvent({ allDay: true, startAt: TODAY, endAt: TODAY });

    expect(findNextEvent([allDay], new Date(`${TODAY}T23:59`))).toBe(allDay);
  });
});
