import { test as baseTest, expect, type Page } from '@playwright/test';
import { TEST_START_MS } from '../../support/testTime';

/** Wraps `page` in the actions of a walker and of the dev menu. */
function createAppDriver(page: Page) {
  const waitForFirstScreen = () =>
    page.getByRole('heading').filter({ visible: true }).first().waitFor({ timeout: 90_000 });

  // Screens below the top one stay in the DOM, and a sheet comes last, so the last visible match is on top.
  const getByText = (text: string | RegExp) =>
    page.getByText(text, { exact: true }).filter({ visible: true }).last();
  const getByLabel = (label: string | RegExp) =>
    page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

  /** Waits for finite CSS animations. A click would scroll a sheet that is still sliding in out of position. */
  const waitForAnimations = () =>
    page.evaluate(async () => {
      const finiteAnimations = document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations === 1);
      await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
    });

  return {
    page,
    waitForAnimations,
    getByText,
    getByLabel,

    async open() {
      await page.clock.install({ time: TEST_START_MS });
      await page.goto('/');
      await waitForFirstScreen();
    },

    async reload() {
      await page.reload();
      await waitForFirstScreen();
    },

    async pressButton(name: string | RegExp) {
      const roles = ['button', 'tab', 'radio', 'switch', 'link'] as const;
      const controls = roles.map((role) => page.getByRole(role, { name, exact: true }));
      await waitForAnimations();
      await controls
        .reduce((union, control) => union.or(control))
        .filter({ visible: true })
        .last()
        .click();
    },

    async fillField(label: string, text: string) {
      await getByLabel(label).waitFor();
      await waitForAnimations();
      await getByLabel(label).fill(text);
    },

    waitForText: (text: string | RegExp) => expect(getByText(text)).toBeVisible(),

    scrollToText: (text: string | RegExp) =>
      getByText(text).evaluate((element) => {
        const centerElement = () => element.scrollIntoView({ block: 'center' });
        centerElement();
        // A scene is captured at several viewport sizes.
        new ResizeObserver(centerElement).observe(document.body);
      }),

    /** Runs the dev menu's button `actionLabel` in the row `controlLabel`. */
    runDevAction: (controlLabel: string, actionLabel: string) =>
      page.evaluate((labels) => globalThis.fellmarkDev.runAction(...labels), [
        controlLabel,
        actionLabel,
      ] as const),
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Opens the app on empty storage, and fails the test if it logs an error or throws. */
export const test = baseTest.extend<{ app: AppDriver }>({
  async app({ page }, runTest) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    // Against a dev server, a file saved mid-test would otherwise reload the page.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);

    const app = createAppDriver(page);
    await app.open();
    await runTest(app);

    expect(errors).toEqual([]);
  },
});
