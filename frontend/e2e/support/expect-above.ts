import { expect, type Locator } from '@playwright/test';

const ORDER_TIMEOUT_MS = 5000;

/** A list recycles its rows, so only their positions give their order. */
export async function expectAbove(
  upper: Locator,
  lower: Locator,
): Promise<void> {
  await expect(async () => {
    const [upperBox, lowerBox] = [
      await upper.boundingBox(),
      await lower.boundingBox(),
    ];
    expect(upperBox?.y).toBeLessThan(lowerBox?.y ?? 0);
  }).toPass({ timeout: ORDER_TIMEOUT_MS });
}
