import type { SplitMode } from '@/api/types';
import {
  formatAmountInput,
  parseAmount,
  type AmountError,
  type AmountFormat,
} from '@/domain/amount';
import { LIMITS } from '@/domain/limits';
import {
  splitByWeights,
  splitEqually,
  splitRestEqually,
  sumShares,
  type Share,
  type ShareWeight,
} from '@/domain/split';

import { parseAmountOrZero } from '../amount-schema';

const DEFAULT_WEIGHT_TEXT = '1';

/** A split as it is typed. `amounts` and `weights` are both saved as a custom split. */
export interface SplitDraft {
  method: 'equal' | 'amounts' | 'weights';
  /** The participants, in join order. */
  userIds: string[];
  /** By user id. An entry stays when its participant is deselected, so that no input is lost. */
  amountTexts: Record<string, string>;
  weightTexts: Record<string, string>;
}

export type SplitError =
  | { kind: 'noParticipants' }
  | { kind: 'invalidWeight'; userId: string }
  | { kind: 'invalidAmount'; userId: string; error: AmountError }
  | { kind: 'mismatch' };

export interface ResolvedSplit {
  splitMode: SplitMode;
  /** Invalid input counts as zero. */
  shares: Share[];
  /** Null when the split can be saved. */
  validationError: SplitError | null;
}

export function createEqualDraft(userIds: readonly string[]): SplitDraft {
  return {
    method: 'equal',
    userIds: [...userIds],
    amountTexts: {},
    weightTexts: {},
  };
}

/** Returns `draft` with `shares` as its typed amounts. */
export function fillAmounts(
  draft: SplitDraft,
  shares: readonly Share[],
  format: AmountFormat,
): SplitDraft {
  return {
    ...draft,
    method: 'amounts',
    amountTexts: Object.fromEntries(
      shares.map(({ userId, shareMinor }) => [
        userId,
        shareMinor === 0 ? '' : formatAmountInput(shareMinor, format),
      ]),
    ),
  };
}

export function getWeightText(draft: SplitDraft, userId: string): string {
  return draft.weightTexts[userId] ?? DEFAULT_WEIGHT_TEXT;
}

/** An invalid weight is zero. */
export function parseWeights(draft: SplitDraft): ShareWeight[] {
  return draft.userIds.map((userId) => {
    const text = getWeightText(draft, userId).trim();
    const isValid = /^\d+$/.test(text) && Number(text) <= LIMITS.splitWeight;
    return { userId, weight: isValid ? Number(text) : 0 };
  });
}

export function isAmountBlank(draft: SplitDraft, userId: string): boolean {
  return (draft.amountTexts[userId] ?? '').trim() === '';
}

/** Divides what is left of `amountMinor` among the participants whose amount is blank. */
export function fillRestEqually(
  draft: SplitDraft,
  amountMinor: number,
  format: AmountFormat,
): SplitDraft {
  const entries = parseShares(draft, format).map((share) =>
    isAmountBlank(draft, share.userId) ? { ...share, shareMinor: null } : share,
  );
  return fillAmounts(draft, splitRestEqually(amountMinor, entries), format);
}

export function resolveSplit(
  draft: SplitDraft,
  amountMinor: number,
  format: AmountFormat,
): ResolvedSplit {
  const splitMode = draft.method === 'equal' ? 'equal' : 'custom';
  if (draft.userIds.length === 0) {
    return {
      splitMode,
      shares: [],
      validationError: { kind: 'noParticipants' },
    };
  }

  switch (draft.method) {
    case 'equal': {
      const shares = splitEqually(amountMinor, draft.userIds);
      return { splitMode, shares, validationError: null };
    }
    case 'weights': {
      const weights = parseWeights(draft);
      const userId = weights.find(({ weight }) => weight === 0)?.userId;
      return {
        splitMode,
        shares: splitByWeights(amountMinor, weights),
        validationError: userId ? { kind: 'invalidWeight', userId } : null,
      };
    }
    case 'amounts': {
      const shares = parseShares(draft, format);
      const mismatch: SplitError | null =
        sumShares(shares) === amountMinor ? null : { kind: 'mismatch' };
      return {
        splitMode,
        shares,
        validationError: findInvalidAmount(draft, format) ?? mismatch,
      };
    }
  }
}

function parseShares(draft: SplitDraft, format: AmountFormat): Share[] {
  return draft.userIds.map((userId) => ({
    userId,
    shareMinor: parseAmountOrZero(draft.amountTexts[userId] ?? '', format),
  }));
}

function findInvalidAmount(
  draft: SplitDraft,
  format: AmountFormat,
): SplitError | null {
  for (const userId of draft.userIds) {
    const amount = parseAmount(draft.amountTexts[userId] ?? '', format);
    if (!amount.ok && amount.error !== 'empty') {
      return { kind: 'invalidAmount', userId, error: amount.error };
    }
  }
  return null;
}
