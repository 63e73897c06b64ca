import AxeBuilder from '@axe-core/playwright';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../scripts/paths';
import { expect, test as browserTest } from './browserTest';

/** Long enough for springs, camera moves and map tiles to come to rest. */
const SETTLE_TIME_MS = 1_200;

interface ScreenshotFixtures {
  fontScale: number;
  safeArea: { top: number; bottom: number };
  /** Saves the screen in light and dark, and fails the test on an accessibility violation. */
  capture: (name: string) => Promise<void>;
}

/** Stands in for the system's text size, which React Native for Web does not have. */
function scaleStyleSheetText(fontScale: number) {
  if (window !== window.top) return;
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):([\d.]+)px/g,
      (_, property, size) => `${property}:${size * fontScale}px`,
    );
    return insertRule.call(this, scaledRule, index);
  };
}

export const test = browserTest.extend<ScreenshotFixtures>({
  fontScale: [1, { option: true }],
  safeArea: [{ top: 0, bottom: 0 }, { option: true }],

  capture: async ({ page, fontScale, safeArea, t }, provide, { project }) => {
    await page.addInitScript(scaleStyleSheetText, fontScale);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeArea });

    let colorSchemes = ['light', 'dark'] as const;
    await provide(async (name) => {
      for (const colorScheme of colorSchemes) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_TIME_MS);
        await expect(
          page.getByLabel(t('transitMap.loading')).filter({ visible: true }),
        ).toHaveCount(0);
        for (const frame of page.mainFrame().childFrames()) {
          const isShown = await (await frame.frameElement()).isVisible();
          if (isShown) await expect(frame.locator('body[aria-busy=true]')).toHaveCount(0);
        }
        await page.screenshot({
          path: path.join(
            ROOT_DIRECTORY,
            'screenshots',
            project.name,
            `${name}.${colorScheme}.png`,
          ),
        });
      }
      // The next capture starts in the current scheme, which saves restyling the map.
      colorSchemes = colorSchemes.toReversed();

      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        // Inactive tabs stay in the page, covered by the active one.
        .exclude('[aria-hidden="true"]')
        .options({ iframes: false })
        // A keyboard rule for browsers: a phone's screen reader scrolls any list.
        .disableRules(['scrollable-region-focusable'])
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .analyze();
      const findings = violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
      );
      expect.soft(findings, `Accessibility of "${name}"`).toEqual([]);
    });
  },
});

export { expect };
