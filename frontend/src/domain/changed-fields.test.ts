import { getChangedFields } from './changed-fields';

const ORIGINAL = {
  title: 'Rent',
  amountMinor: 100,
  shares: [{ userId: 'A', shareMinor: 100 }],
};

it('returns null when every field is structurally equal', () => {
  const edited = { ...ORIGINAL, shares: [{ shareMinor: 100, userId: 'A' }] };

  expect(getChangedFields(ORIGINAL, edited)).toBeNull();
});

it('returns only the changed field', () => {
  expect(getChangedFields(ORIGINAL, { ...ORIGINAL, title: 'Gas' })).toEqual({
    title: 'Gas',
  });
});

it('returns the whole group of a changed field', () => {
  const edited = { ...ORIGINAL, shares: [{ userId: 'B', shareMinor: 100 }] };

  expect(
    getChangedFields(ORIGINAL, edited, [['amountMinor', 'shares']]),
  ).toEqual({
    amountMinor: 100,
    shares: edited.shares,
  });
});
