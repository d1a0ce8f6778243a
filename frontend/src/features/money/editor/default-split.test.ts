import { createDefaultDraft, toDefaultSplit } from './default-split';
import { createEqualDraft } from './split-draft';

const MEMBER_IDS = ['a', 'b', 'c'];

describe('createDefaultDraft', () => {
  it('splits equally among all members without a default', () => {
    expect(createDefaultDraft([], MEMBER_IDS)).toEqual(
      createEqualDraft(MEMBER_IDS),
    );
  });

  it('lists the weighted members in join order', () => {
    const defaultSplit = [
      { userId: 'c', weight: 40 },
      { userId: 'a', weight: 60 },
    ];

    expect(createDefaultDraft(defaultSplit, MEMBER_IDS)).toMatchObject({
      method: 'weights',
      userIds: ['a', 'c'],
      weightTexts: { a: '60', c: '40' },
    });
  });

  it('ignores the weight of a former member', () => {
    const defaultSplit = [
      { userId: 'a', weight: 1 },
      { userId: 'b', weight: 1 },
      { userId: 'former', weight: 2 },
    ];

    expect(createDefaultDraft(defaultSplit, MEMBER_IDS)).toEqual(
      createEqualDraft(['a', 'b']),
    );
  });
});

describe('toDefaultSplit', () => {
  it('returns no weights for an equal split among all members', () => {
    expect(toDefaultSplit(createEqualDraft(MEMBER_IDS), MEMBER_IDS)).toEqual(
      [],
    );
  });

  it('returns unit weights for an equal split among some members', () => {
    expect(toDefaultSplit(createEqualDraft(['b']), MEMBER_IDS)).toEqual([
      { userId: 'b', weight: 1 },
    ]);
  });

  it('returns null for exact amounts', () => {
    const draft = {
      ...createEqualDraft(MEMBER_IDS),
      method: 'amounts',
    } as const;

    expect(toDefaultSplit(draft, MEMBER_IDS)).toBeNull();
  });

  it('returns null when a former member takes part', () => {
    expect(
      toDefaultSplit(createEqualDraft(['a', 'former']), MEMBER_IDS),
    ).toBeNull();
  });
});
