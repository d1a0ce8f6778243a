export interface Share {
  userId: string;
  shareMinor: number;
}

export interface ShareWeight {
  userId: string;
  /** A non-negative integer. */
  weight: number;
}

/** Splits `amountMinor` equally. `userIds` must be in join order, which assigns the remainder. */
export function splitEqually(
  amountMinor: number,
  userIds: readonly string[],
): Share[] {
  const remainder = amountMinor % userIds.length;
  const baseShare = (amountMinor - remainder) / userIds.length;
  return userIds.map((userId, index) => ({
    userId,
    shareMinor: baseShare + (index < remainder ? 1 : 0),
  }));
}

/**
 * Splits `amountMinor` by the largest remainder method. `weights` must be in join order, which
 * breaks ties. Every share is zero when every weight is zero.
 */
export function splitByWeights(
  amountMinor: number,
  weights: readonly ShareWeight[],
): Share[] {
  const totalWeight = weights.reduce((sum, { weight }) => sum + weight, 0);
  if (totalWeight === 0) {
    return weights.map(({ userId }) => ({ userId, shareMinor: 0 }));
  }

  const quotients = weights.map(({ userId, weight }) => {
    // The product can exceed Number.MAX_SAFE_INTEGER.
    const product = BigInt(amountMinor) * BigInt(weight);
    return {
      userId,
      shareMinor: Number(product / BigInt(totalWeight)),
      remainder: Number(product % BigInt(totalWeight)),
    };
  });
  const roundedUp = new Set(
    [...quotients]
      .sort((left, right) => right.remainder - left.remainder)
      .slice(0, amountMinor - sumShares(quotients)),
  );
  return quotients.map((quotient) => ({
    userId: quotient.userId,
    shareMinor: quotient.shareMinor + (roundedUp.has(quotient) ? 1 : 0),
  }));
}

/**
 * Keeps the entered shares and splits the rest of `amountMinor` equally among the participants
 * whose `shareMinor` is null. They get zero when the entered shares exceed the amount.
 */
export function splitRestEqually(
  amountMinor: number,
  entries: readonly { userId: string; shareMinor: number | null }[],
): Share[] {
  const shares = entries.map(({ userId, shareMinor }) => ({
    userId,
    shareMinor: shareMinor ?? 0,
  }));
  const restShares = splitEqually(
    Math.max(0, amountMinor - sumShares(shares)),
    entries
      .filter(({ shareMinor }) => shareMinor === null)
      .map(({ userId }) => userId),
  );
  return shares.map(
    (share) =>
      restShares.find(({ userId }) => userId === share.userId) ?? share,
  );
}

export function sumShares(shares: readonly Share[]): number {
  return shares.reduce((sum, { shareMinor }) => sum + shareMinor, 0);
}
