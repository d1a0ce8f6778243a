import { countCodePoints, truncateToCodePoints } from './text';

it('counts an emoji as one code point', () => {
  expect(countCodePoints('Milk 🥛')).toBe(6);
});

it('truncates without splitting a surrogate pair', () => {
  expect(truncateToCodePoints('🥛🥛🥛', 2)).toBe('🥛🥛');
});
