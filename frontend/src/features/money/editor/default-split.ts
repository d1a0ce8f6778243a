import type { SplitWeight } from '@/api/types';

import { createEqualDraft, parseWeights, type SplitDraft } from './split-draft';

/**
 * Returns the split that a new expense starts with. `memberIds` are the current members in join
 * order: the weight of anyone who has left is ignored.
 */
export function createDefaultDraft(
  defaultSplit: readonly SplitWeight[],
  memberIds: readonly string[],
): SplitDraft {
  const weights = memberIds.flatMap((memberId) =>
    defaultSplit.filter(({ userId }) => userId === memberId),
  );
  if (weights.length === 0) return createEqualDraft(memberIds);

  const draft = createEqualDraft(weights.map(({ userId }) => userId));
  if (hasEqualWeights(weights)) return draft;
  return {
    ...draft,
    method: 'weights',
    weightTexts: Object.fromEntries(
      weights.map(({ userId, weight }) => [userId, String(weight)]),
    ),
  };
}

/**
 * Returns `draft` as a default split, or null if it cannot be one. An equal split among all of
 * `memberIds` is the empty list, which means that the home has no default.
 */
export function toDefaultSplit(
  draft: SplitDraft,
  memberIds: readonly string[],
): SplitWeight[] | null {
  if (draft.method === 'amounts' || draft.userIds.length === 0) return null;

  const unitWeights = draft.userIds.map((userId) => ({ userId, weight: 1 }));
  const weights = draft.method === 'equal' ? unitWeights : parseWeights(draft);
  const isValid = weights.every(
    ({ userId, weight }) => weight > 0 && memberIds.includes(userId),
  );
  if (!isValid) return null;
  if (!hasEqualWeights(weights)) return weights;
  return weights.length === memberIds.length ? [] : unitWeights;
}

function hasEqualWeights(weights: readonly SplitWeight[]): boolean {
  return new Set(weights.map(({ weight }) => weight)).size === 1;
}
