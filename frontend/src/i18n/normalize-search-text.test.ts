import { normalizeSearchText } from './normalize-search-text';

it('ignores case, accents and repeated spaces', () => {
  expect(normalizeSearchText('  São   PAULO ')).toBe('sao paulo');
});
