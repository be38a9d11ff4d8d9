import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';

const AXE_SOURCE = readFileSync(
  createRequire(import.meta.url).resolve('axe-core/axe.min.js'),
  'utf8',
);

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
};

async function listViolations(page) {
  const violations = await page.evaluate(
    async options => (await window.axe.run(options)).violations,
    AXE_OPTIONS,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/**
 * Asserts that axe finds no WCAG A or AA violation on the current screen. It
 * polls, because text has a low contrast while it fades in.
 */
export async function expectAccessible(page) {
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  if (!isAxeLoaded) {
    await page.evaluate(AXE_SOURCE);
  }
  await expect
    .poll(() => listViolations(page), { timeout: 20_000 })
    .toEqual([]);
}
