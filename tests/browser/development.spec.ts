import { CHECKS } from '../support/acceptanceChecks';
import { test } from '../support/browserTest';

// React warns only in the build that `npm start` serves, and there a warning covers the dock.
test.use({ build: 'build/development' });

for (const { title, run } of CHECKS.filter((check) => /Places|Search|My card/.test(check.title))) {
  test(`${title} raises no warning in development`, async ({ app, page }) => {
    // This build calls for Metro, which is not running.
    await page.routeWebSocket(/./, () => undefined);
    await app.open();
    await run(app);
  });
}
