import path from 'node:path';
import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

const VIEWPORTS = [
  {width: 1440, height: 900},
  {width: 360, height: 720},
];
const COLOR_SCHEMES = ['light', 'dark'];

async function applyColorScheme(page, colorScheme) {
  await page.emulateMedia({colorScheme});
  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
  // A colour in mid-transition would give axe a wrong contrast.
  await page.evaluate(async () => {
    await document.fonts.ready;
    const transitions = document.getAnimations().filter(entry => entry instanceof CSSTransition);
    transitions.forEach(transition => transition.finish());
  });
}

async function listAxeViolations(page, colorScheme) {
  // Legacy mode analyses in place; the default opens a second tab, which hides this one.
  const axe = new AxeBuilder({page}).setLegacyMode();
  // The dark theme changes no markup, so only the colour rules can differ.
  if (colorScheme === 'dark') axe.withRules(['color-contrast', 'link-in-text-block']);
  const {violations} = await axe.analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

function measureHorizontalOverflow(page) {
  return page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);
}

/** An icon whose name is not in the sprite draws nothing. */
function listBlankIcons(page) {
  return page
    .locator('svg:visible > use')
    .evaluateAll(icons =>
      icons.filter(icon => icon.getBBox().width === 0).map(icon => icon.href.baseVal),
    );
}

async function saveScreenshot(page, viewport, fileName) {
  // A viewport as tall as the page keeps the sidebar and the bottom tabs at its edges.
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({...viewport, height});
  await page.screenshot({path: path.join(process.env.SCREENSHOT_DIRECTORY, fileName)});
  await page.setViewportSize(viewport);
}

/**
 * Checks accessibility, overflow and icons at desk and phone width, in both themes.
 * With SCREENSHOT_DIRECTORY set, it also saves each as `<name>-<width>-<theme>.png`.
 */
export async function checkPage(page, name, {isLoading = false} = {}) {
  const originalViewport = page.viewportSize();
  if (!isLoading) await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      const label = `${name}-${viewport.width}-${colorScheme}`;
      await applyColorScheme(page, colorScheme);
      expect
        .soft(await listAxeViolations(page, colorScheme), `axe violations in ${label}`)
        .toEqual([]);
      if (process.env.SCREENSHOT_DIRECTORY) await saveScreenshot(page, viewport, `${label}.png`);
    }
    const overflow = await measureHorizontalOverflow(page);
    expect.soft(overflow, `overflow of ${name} at ${viewport.width} px`).toBeLessThanOrEqual(0);
    expect.soft(await listBlankIcons(page), `blank icons in ${name}`).toEqual([]);
  }
  await page.setViewportSize(originalViewport);
  await applyColorScheme(page, 'light');
}
