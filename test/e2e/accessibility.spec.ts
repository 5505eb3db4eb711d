import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './support/appDriver';
import { loadScenes, waitForTransitions } from './support/scenes';

for (const [name, openScene] of loadScenes()) {
  test(`${name} has no WCAG A or AA violation`, async ({ app, page }) => {
    await openScene(app);
    await waitForTransitions(app);

    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .setLegacyMode()
      .analyze();

    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      ),
    ).toEqual([]);
  });
}
