import { test } from './support/appDriver';
import { loadScenes, waitForTransitions } from './support/scenes';

const PHONES = [
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 360, height: 640, insets: { top: 24, bottom: 0 } },
];

/** Runs in the page. It bypasses storage, which some scenes make fail. */
function applyTheme(theme: 'light' | 'dark'): void {
  fellmarkDev.services.settings.store.setState(({ settings }) => ({ settings: { ...settings, theme } }));
}

for (const [name, openScene] of loadScenes()) {
  test(name, async ({ app, page }) => {
    const devTools = await page.context().newCDPSession(page);
    await openScene(app);
    await page.addStyleTag({ content: '#dev-menu-handle { display: none; }' });

    for (const { width, height, insets } of PHONES) {
      await page.setViewportSize({ width, height });
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.evaluate(applyTheme, colorScheme);
        await waitForTransitions(app);
        await page.screenshot({ path: `screenshots/${name}.${width}.${colorScheme}.png` });
      }
    }
  });
}
