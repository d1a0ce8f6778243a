import {
  createEqualDraft,
  fillRestEqually,
  resolveSplit,
  type SplitDraft,
} from './split-draft';

const FORMAT = { currency: 'EUR', decimalSeparator: '.' };

function buildDraft(fields: Partial<SplitDraft>): SplitDraft {
  return { ...createEqualDraft(['a', 'b', 'c']), ...fields };
}

function getShareAmounts(draft: SplitDraft, amountMinor: number): number[] {
  const { shares } = resolveSplit(draft, amountMinor, FORMAT);
  return shares.map(({ shareMinor }) => shareMinor);
}

describe('resolveSplit', () => {
  it('requires a participant', () => {
    const { validationError } = resolveSplit(
      buildDraft({ userIds: [] }),
      3000,
      FORMAT,
    );

    expect(validationError).toEqual({ kind: 'noParticipants' });
  });

  it('reports amounts that exceed the total by one minor unit', () => {
    const draft = buildDraft({
      method: 'amounts',
      amountTexts: { a: '10.00', b: '10.00', c: '10.01' },
    });

    expect(resolveSplit(draft, 3000, FORMAT).validationError).toEqual({
      kind: 'mismatch',
    });
  });

  it('counts a blank amount as zero', () => {
    const draft = buildDraft({
      method: 'amounts',
      amountTexts: { a: '12,40', b: '€17.6' },
    });

    expect(getShareAmounts(draft, 3000)).toEqual([1240, 1760, 0]);
  });

  it('reports an invalid amount even when the others add up', () => {
    const draft = buildDraft({
      method: 'amounts',
      amountTexts: { a: '30', b: 'ten' },
    });

    expect(resolveSplit(draft, 3000, FORMAT).validationError).toEqual({
      kind: 'invalidAmount',
      userId: 'b',
      error: 'invalid',
    });
  });

  it('ignores the amount of a deselected member', () => {
    const draft = buildDraft({
      method: 'amounts',
      userIds: ['a'],
      amountTexts: { a: '30', b: '5' },
    });

    expect(resolveSplit(draft, 3000, FORMAT).validationError).toBeNull();
  });

  it('gives a participant without a typed weight one share', () => {
    const draft = buildDraft({ method: 'weights', weightTexts: { a: '2' } });

    expect(getShareAmounts(draft, 1001)).toEqual([501, 250, 250]);
  });

  it.each(['', '0', '1.5', '-1', '10001'])('rejects the weight %j', (text) => {
    const draft = buildDraft({ method: 'weights', weightTexts: { c: text } });

    expect(resolveSplit(draft, 3000, FORMAT).validationError).toEqual({
      kind: 'invalidWeight',
      userId: 'c',
    });
  });
});

describe('fillRestEqually', () => {
  it('keeps a typed zero and fills only the blank amounts', () => {
    const draft = buildDraft({ method: 'amounts', amountTexts: { a: '0' } });

    const filledDraft = fillRestEqually(draft, 1001, FORMAT);

    expect(getShareAmounts(filledDraft, 1001)).toEqual([0, 501, 500]);
  });
});
