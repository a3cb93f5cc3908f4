import { test as baseTest, expect } from '@playwright/test';
import { readStackFromEnvironment } from '../../dev/stack/stack.js';
import { openAppPage } from '../support/browser/appPage.js';
import { listAccessibilityProblems, watchPageProblems } from '../support/browser/pageProblems.js';

export { expect };

export const test = baseTest.extend({
  /** The in-process client, the test factories, the clock and the stand-in servers. */
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, use) => {
      // Imported here, so that the process that only lists the tests does not load the backend.
      const { startServices } = await import('../../dev/stack/services.js');
      const backend = await startServices(readStackFromEnvironment());
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  /**
   * `openApp(account, options)` opens one more phone; see `openAppPage`. The test fails on a page's
   * problems, except those that match a pattern given to `page.allowProblem`.
   */
  async openApp({ browser, backend }, use, testInfo) {
    const pages = [];
    const problems = [];
    const allowedPatterns = [];

    await use((account, options) =>
      openAppPage({ browser, backend }, account, {
        ...options,
        preparePage(page) {
          pages.push(page);
          page.allowProblem = (pattern) => allowedPatterns.push(pattern);
          watchPageProblems(page, (problem) => problems.push(problem));
          return options?.preparePage?.(page);
        },
      }),
    );

    backend.clock.reset();
    await backend.bank.resetBehaviors();
    for (const page of pages) {
      if (testInfo.errors.length === 0 && !page.isClosed()) {
        problems.push(...(await listAccessibilityProblems(page)));
      }
      await page.context().close();
    }
    const isUnexpected = (problem) => !allowedPatterns.some((pattern) => pattern.test(problem));
    expect([...new Set(problems)].filter(isUnexpected)).toEqual([]);
  },
});
