import { createI18n } from './create-i18n';
import { formatNameList } from './format-name-list';

it.each([
  [[], ''],
  [['Jonas'], 'Jonas'],
  [['Jonas', 'Theo'], 'Jonas and Theo'],
  [['Jonas', 'Theo', 'Priya'], 'Jonas, Theo and Priya'],
  [['Jonas', 'Theo', 'Priya', 'Maya'], 'Jonas, Theo and 2 others'],
  [['A & B', '$t(you)'], 'A & B and $t(you)'],
])('joins %j as "%s"', (names, expected) => {
  expect(formatNameList(names, createI18n().t)).toBe(expected);
});
