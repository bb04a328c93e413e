import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { PHONE_SIZES } from '../../dev/browser/phoneSizes.js';
import { ROOT_DIRECTORY } from '../../dev/launcher/expo.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const FRAME_INTERVAL_MS = 400;
/** A skeleton or a pulsing marker never comes to rest. */
const MAX_FRAME_COUNT = 6;
const FAILING_IMPACTS = ['serious', 'critical'];

const LIGHT = { size: PHONE_SIZES.regular, colorScheme: 'light', fontScale: 1 };
const DARK = { ...LIGHT, colorScheme: 'dark' };
const LARGE_TEXT = { ...LIGHT, fontScale: 2 };

const VARIANTS = {
  light: { ...LIGHT, isAudited: true },
  dark: { ...DARK, isAudited: true },
  large: LARGE_TEXT,
  'small-light': { ...LIGHT, size: PHONE_SIZES.small },
  'small-dark': { ...DARK, size: PHONE_SIZES.small },
  'small-large': { ...LARGE_TEXT, size: PHONE_SIZES.small },
};

function getVariantNames() {
  const names = process.env.SCREENSHOT_VARIANTS?.split(',') ?? Object.keys(VARIANTS);
  const unknownName = names.find((name) => !VARIANTS[name]);
  if (unknownName === undefined) return names;
  throw new RangeError(`SCREENSHOT_VARIANTS: "${unknownName}" is not in ${Object.keys(VARIANTS)}`);
}

async function applyVariant(device, { size: { width, height }, colorScheme, fontScale }) {
  await device.page.setViewportSize({ width, height });
  await device.setFake('display', { colorScheme, fontScale });
}

/** Returns the first frame that equals the one before it, when animations and tiles have settled. */
async function captureStableFrame(page) {
  await expect(page.locator('[data-testid=map]:not([data-idle]):visible')).toHaveCount(0);
  let previousFrame = null;
  for (let frameCount = 1; ; frameCount += 1) {
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    const frame = await page.screenshot();
    if (previousFrame?.equals(frame) || frameCount === MAX_FRAME_COUNT) return frame;
    previousFrame = frame;
  }
}

/** Returns a line for each element that has a serious accessibility finding. */
export async function findAccessibilityFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude('[data-testid="system-bars"]')
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)}\n${node.failureSummary}`),
    );
}

/**
 * Writes screenshots/<name>.<variant>.png for each variant, and audits the light and dark ones.
 * `prepare` runs after each change of variant, for example to scroll.
 */
export async function captureScreen(device, name, { prepare } = {}) {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const variantName of getVariantNames()) {
    const variant = VARIANTS[variantName];
    await applyVariant(device, variant);
    await prepare?.();
    const frame = await captureStableFrame(device.page);
    await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`), frame);
    if (variant.isAudited) {
      const faults = await findAccessibilityFaults(device.page);
      expect.soft(faults, `axe findings on ${name} (${variantName})`).toEqual([]);
    }
  }
  await applyVariant(device, LIGHT);
}
