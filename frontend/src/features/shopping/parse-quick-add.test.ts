import { parseQuickAdd } from './parse-quick-add';

describe('parseQuickAdd', () => {
  it.each([
    ['Milk x2', 'Milk', '2'],
    ['Milk ×2', 'Milk', '2'],
    ['Milk×2', 'Milk', '2'],
    ['milk X 2', 'Milk', '2'],
    ['Milk 2x', 'Milk', '2'],
    ['Eggs, 12', 'Eggs', '12'],
    ['2x milk', 'Milk', '2'],
    ['2 lemons', 'Lemons', '2'],
    ['2 garlic bulbs', 'Garlic bulbs', '2'],
    ['  2   lemons, ', 'Lemons', '2'],
    ['7up x6', '7up', '6'],
  ])('reads the count in "%s"', (input, name, quantity) => {
    expect(parseQuickAdd(input)).toEqual({ name, quantity, urgent: false });
  });

  it.each([
    ['500 g penne', 'Penne', '500 g'],
    ['500g penne', 'Penne', '500 g'],
    ['penne 500g', 'Penne', '500 g'],
    ['1,5 L milk', 'Milk', '1,5 L'],
    ['½ kg carrots', 'Carrots', '½ kg'],
    ['2 cans of tomatoes', 'Tomatoes', '2 cans'],
    ['2 x 500g penne', 'Penne', '2 × 500 g'],
  ])('reads the measure in "%s"', (input, name, quantity) => {
    expect(parseQuickAdd(input)).toEqual({ name, quantity, urgent: false });
  });

  it.each([
    'Milk ×2, urgent',
    'Milk x2 URGENT!',
    'Milk x2 (urgent)',
    'urgent: 2 milk',
    'Milk, urgent, x2',
  ])('reads the urgent flag in "%s"', (input) => {
    expect(parseQuickAdd(input)).toEqual({
      name: 'Milk',
      quantity: '2',
      urgent: true,
    });
  });

  it.each([
    '7up',
    '7 Up',
    '2% milk',
    '00 flour',
    '9 volt battery',
    '3 in 1 coffee',
    'Xbox 360',
    'Weetabix 24',
    'iPhone cable',
    'Detergent',
    'Urgent',
    '12',
    '🥑',
  ])('keeps "%s" as the name', (input) => {
    expect(parseQuickAdd(input)).toEqual({
      name: input,
      quantity: '',
      urgent: false,
    });
  });

  it('returns an empty name for text without content', () => {
    expect(parseQuickAdd(' , ').name).toBe('');
  });
});
