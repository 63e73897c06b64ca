import { defineConfig } from '@playwright/test';

import { resolveCityDirectory } from '../../scripts/paths';
import { createPlaywrightConfig } from '../support/playwrightConfig';

const PHONES = {
  regular: {
    viewport: { width: 390, height: 844 },
    fontScale: 1,
    safeArea: { top: 47, bottom: 34 },
  },
  small: {
    viewport: { width: 360, height: 640 },
    fontScale: 1.3,
    safeArea: { top: 24, bottom: 0 },
  },
};

export default defineConfig(createPlaywrightConfig(resolveCityDirectory()), {
  timeout: 600_000,
  projects: Object.entries(PHONES).flatMap(([phoneName, phone]) =>
    ['es-MX', 'en-US'].map((locale) => ({
      name: `${phoneName}-${locale.slice(0, 2)}`,
      use: { ...phone, locale, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 2) },
    })),
  ),
});
