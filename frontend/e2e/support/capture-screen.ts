import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type ViewportSize } from '@playwright/test';

import type {} from '../../dev/dev-globals';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SMALL_VIEWPORT = { width: 320, height: 640 };
const STANDARD_VIEWPORT = { width: 390, height: 844 };
/** Taller than a phone, to show the content that large text pushes below the fold. */
const TALL_VIEWPORT = { width: 390, height: 1500 };
const LARGE_FONT_SCALE = 2;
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

async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((changes) => globalThis.devStore?.updateState(changes), {
    fontScale,
  });
}

/** Writes screenshots/PREFIX-WIDTH.png for each of `viewports`. */
async function captureViewports(
  page: Page,
  prefix: string,
  viewports: readonly ViewportSize[],
): Promise<void> {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await writeFile(
      path.join(OUTPUT_DIRECTORY, `${prefix}-${viewport.width}.png`),
      await captureStableImage(page),
    );
  }
}

/**
 * Writes screenshots/NAME-{dark,light,large-text}-{320,390}.png, and fails the
 * test on a serious accessibility violation in either color scheme.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await captureViewports(page, `${name}-${colorScheme}`, [
      SMALL_VIEWPORT,
      STANDARD_VIEWPORT,
    ]);
    expect
      .soft(
        await listSeriousViolations(page),
        `accessibility of ${name} (${colorScheme})`,
      )
      .toEqual([]);
  }

  await setFontScale(page, LARGE_FONT_SCALE);
  await captureViewports(page, `${name}-large-text`, [
    SMALL_VIEWPORT,
    TALL_VIEWPORT,
  ]);
  await setFontScale(page, 1);
  await page.setViewportSize(STANDARD_VIEWPORT);
}
