import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { getVisibleText } from '../../e2e/support/fixtures';
import { listLayoutFaults } from './listLayoutFaults';
import { LONG_TEXT_PATTERN } from './longText';
import { DEFAULT_VARIANT, VARIANTS, applyVariant, waitForLayout } from './variants';

const MAX_SCREENSHOT_HEIGHT = 1800;
/** An error code, a translation key or an unfilled placeholder. */
const RAW_TEXT_PATTERN = /\b[a-z]+_[a-z_]+\b|\b[a-z]+\.[a-z]+[A-Z]\w+|{{|\bundefined\b|\bNaN\b/;

/**
 * Waits for `expectedText`, then checks or captures the screen, as the Playwright project says.
 * `name` is `<route>/<state>`, or only a state for a screen outside the navigator.
 */
export function inspectScene(
  phone: Page,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  return test.step(name, async () => {
    await expect(getVisibleText(phone, expectedText).first()).toBeVisible();
    if (name.includes('/')) {
      // React Navigation names the page after the focused route.
      await expect(phone).toHaveTitle(name.split('/')[0]);
    }
    await (test.info().project.name === 'screenshots' ? captureScene : checkScene)(phone, name);
    await applyVariant(phone, DEFAULT_VARIANT);
  });
}

async function captureScene(phone: Page, name: string): Promise<void> {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(phone, variant);
    if (variant.fontScale > 1) {
      await extendViewport(phone);
    }
    await phone.screenshot({ path: `screenshots/${variantName}/${name.replace('/', '-')}.png` });
  }
}

/** Large text pushes most content out of view, so the window grows by the hidden height. */
async function extendViewport(phone: Page): Promise<void> {
  const { width, height } = phone.viewportSize()!;
  const hiddenHeights = await phone
    .locator('div:visible')
    .evaluateAll(views => views.map(view => view.scrollHeight - view.clientHeight));
  await phone.setViewportSize({
    width,
    height: Math.min(height + Math.max(...hiddenHeights), MAX_SCREENSHOT_HEIGHT),
  });
  await waitForLayout(phone);
}

async function checkScene(phone: Page, name: string): Promise<void> {
  expect.soft(await phone.locator('body').innerText(), name).not.toMatch(RAW_TEXT_PATTERN);
  expect.soft(await listViolations(await createAxe(phone)), `${name}, dark`).toEqual([]);

  // The themes differ only in colour.
  await applyVariant(phone, VARIANTS.light);
  const contrastCheck = (await createAxe(phone)).withRules('color-contrast');
  expect.soft(await listViolations(contrastCheck), `${name}, light`).toEqual([]);

  for (const variantName of ['smallGerman', 'largeFrench', 'largeGerman'] as const) {
    await applyVariant(phone, VARIANTS[variantName]);
    const faults = await phone.evaluate(listLayoutFaults, LONG_TEXT_PATTERN);
    expect.soft(faults, `${name}, ${variantName}`).toEqual([]);
  }
}

/** By default every run injects axe's whole source again. */
async function createAxe(phone: Page): Promise<AxeBuilder> {
  const isInjected = await phone.evaluate(() => 'axe' in window);
  return new AxeBuilder({ page: phone, axeSource: isInjected ? ';' : undefined });
}

async function listViolations(axe: AxeBuilder): Promise<string[]> {
  // The default mode opens a second page for each run, which only cross-origin frames need.
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
}
