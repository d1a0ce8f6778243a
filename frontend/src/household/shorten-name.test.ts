import { shortenName } from './shorten-name';

const LONG_NAME = 'Maximiliane Alexandra von Hohenzollern';

it('keeps a name of ordinary length', () => {
  expect(shortenName('Jonas Berg', ['Maya'])).toBe('Jonas Berg');
});

it('reduces a long name to its first word', () => {
  expect(shortenName(LONG_NAME, ['Maya'])).toBe('Maximiliane');
});

it('keeps a long name whose first word another member shares', () => {
  expect(shortenName(LONG_NAME, ['Maximiliane Berg'])).toBe(LONG_NAME);
});
