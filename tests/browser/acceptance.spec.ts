import { CHECKS } from '../support/acceptanceChecks';
import { STAND_INS, test } from '../support/browserTest';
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
