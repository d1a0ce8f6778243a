import { guessCategory } from './guess-category';

it.each([
  ['February RENT', 'rent'],
  ['Wi-Fi', 'utilities'],
  ['Water bill', 'utilities'],
  ['Weekly shop at Lidl', 'groceries'],
  ['Car rental', 'other'],
  ['Water filter', 'other'],
])('guesses "%s" as %s', (title, expectedCategory) => {
  expect(guessCategory(title)).toBe(expectedCategory);
});
