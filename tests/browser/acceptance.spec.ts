import { CHECKS } from '../support/acceptanceChecks';
import { expect, STAND_INS, test } from '../support/browserTest';
import { PHONE, TABLET } from '../support/chromium';

for (const [device, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  for (const { title, needsStandIns, run } of CHECKS) {
    test.describe(device, () => {
      test.use({ viewport, ...(needsStandIns && STAND_INS) });
      test(title, async ({ app }) => {
        await app.open();
        await run(app);
      });
    });
  }
}

for (const { title, needsStandIns, run } of CHECKS.filter((check) => !check.title.includes('reminder'))) {
  test.describe('12. Airplane mode', () => {
    test.use(needsStandIns ? STAND_INS : {});
    test(title, async ({ app, context }) => {
      // A phone has all of its code from the start. A browser loads the sentence reader when it first needs it.
      await app.open('/capture?text=Ravi+keeps+bees');
      await expect(app.field('Name')).toHaveValue('Ravi');
      await app.tap('Discard');
      await app.tap('Close');
      await context.setOffline(true);
      const attempted = [];
      context.on('request', (request) => request.url().startsWith('http') && attempted.push(request.url()));
      await run(app);
      expect(attempted).toEqual([]);
    });
  });
}
