import { guessCategory } from './categories';

describe('guessCategory', () => {
  it.each([
    ['Bin bags', 'cleaning'],
    ['Washing-up liquid', 'cleaning'],
    ['Dish soap', 'cleaning'],
    ['Hand soap', 'essentials'],
    ['Toilet paper', 'essentials'],
    ['AA batteries', 'essentials'],
    ['Birthday candles', 'other'],
    ['Sponge cake', 'groceries'],
    ['Penne', 'groceries'],
  ])('files "%s" under %s', (name, expected) => {
    expect(guessCategory(name)).toBe(expected);
  });
});
