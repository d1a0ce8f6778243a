import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SMALL_VIEWPORT = { width: 320, height: 640 };
const STANDARD_VIEWPORT = { width: 390, height: 844 };
const MAX_CAPTURE_COUNT = 6;

// These rules concern the browser's document and hardware keyboard, which a phone lacks.
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];

/** Repeats until two captures are equal. A spinner never settles, hence the limit. */
async function captureStableImage(page: Page): Promise<Buffer> {
  const options = { animations: 'disabled' } as const;
  let image = await page.screenshot(options);
  for (let count = 1; count < MAX_CAPTURE_COUNT; count++) {
    const previousImage = image;
    image = await page.screenshot(options);
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
}

/**
 * Writes screenshots/NAME-SCHEME-WIDTH.png for both color schemes and both
 * widths, and fails the test on a serious accessibility violation.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  // The last iteration restores the page's default appearance.
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [SMALL_VIEWPORT, STANDARD_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await writeFile(
        path.join(
          OUTPUT_DIRECTORY,
          `${name}-${colorScheme}-${viewport.width}.png`,
        ),
        await captureStableImage(page),
      );
    }
    expect
      .soft(
        await listSeriousViolations(page),
        `accessibility of ${name} (${colorScheme})`,
      )
      .toEqual([]);
  }
}
