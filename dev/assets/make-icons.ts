import { chromium } from '@playwright/test';
import { LOGO } from '@/constants/logo';
import { colors } from '@/constants/theme';
import { chromiumOptions } from '@/dev/servers/browser';
import { runCommand } from '@/scripts/run';

const TILE = `radial-gradient(circle at 50% 40%, ${colors.raised}, ${colors.page} 75%)`;

/** `share` is how much of the width the logo takes. Masked icons keep it inside their safe circle. */
const ICONS = [
  { path: 'assets/images/icon.png', size: 1024, share: 0.66, background: TILE },
  { path: 'assets/images/adaptive-icon.png', size: 1024, share: 0.46, background: 'none' },
  { path: 'assets/images/splash.png', size: 512, share: 0.7, background: 'none' },
  { path: 'public/icon-512.png', size: 512, share: 0.6, background: TILE },
  { path: 'public/icon-192.png', size: 192, share: 0.66, background: TILE },
  { path: 'public/favicon.png', size: 48, share: 0.9, background: colors.page },
];

runCommand(async () => {
  const browser = await chromium.launch(chromiumOptions());
  for (const { path, size, share, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
        <svg width="${size * share}" viewBox="${LOGO.viewBox}" fill="none" stroke-linecap="round" stroke-linejoin="round">
          <path d="${LOGO.path}" stroke="${colors.accent}" stroke-width="${LOGO.strokeWidth}" />
        </svg>
      </body>`);
    await page.screenshot({ path, omitBackground: background === 'none' });
  }
  await browser.close();
});
