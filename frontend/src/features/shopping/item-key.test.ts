import { getItemKey } from './item-key';

describe('getItemKey', () => {
  it.each([
    ['Milk', ' milk '],
    ['Lemons', 'lemon'],
    ['Tomatoes', 'tomato'],
    ['Crème fraîche', 'creme fraiche'],
    ['Washing-up liquid', 'washing up liquid'],
  ])('is equal for "%s" and "%s"', (left, right) => {
    expect(getItemKey(left)).toBe(getItemKey(right));
  });

  it.each([
    ['Milk', 'Oat milk'],
    ['Peas', 'Pears'],
    ['🥑', '🍋'],
  ])('differs for "%s" and "%s"', (left, right) => {
    expect(getItemKey(left)).not.toBe(getItemKey(right));
  });
});
