import { chromium, test as base, expect } from '@playwright/test';
import { drive, watch } from './app';
import { LAUNCH, PHONE, serve } from './chromium';

export const test = base.extend({
  /** `dist` is the release build; `build/stand-ins` has scripted device services. */
  build: ['dist', { option: true }],

  async origin({ build }, provide) {
    const server = await serve(build);
    await provide(server.origin);
    server.close();
  },

  async app({ page, context, origin }, provide) {
    const faults = await watch(context, origin);
    await provide(drive(page, origin));
    expect(faults).toEqual([]);
  },

  /** Starts a whole browser on one profile folder, as often as it is called. */
  async launch({ origin }, provide, testInfo) {
    const sessions = [];
    await provide(async () => {
      const profile = testInfo.outputPath('profile');
      const context = await chromium.launchPersistentContext(profile, { ...LAUNCH, viewport: PHONE });
      sessions.push({ context, faults: await watch(context, origin) });
      return drive(context.pages()[0], origin);
    });
    await Promise.all(sessions.map(({ context }) => context.close()));
    expect(sessions.flatMap(({ faults }) => faults)).toEqual([]);
  },
});

export const STAND_INS = { build: 'build/stand-ins' };

export { expect };
