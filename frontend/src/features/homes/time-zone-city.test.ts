import { getTimeZoneCity } from './time-zone-city';

it.each([
  ['Europe/Berlin', 'Berlin'],
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
])('names %s as %s', (timeZone, expectedCity) => {
  expect(getTimeZoneCity(timeZone)).toBe(expectedCity);
});
