const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `setTimeZone`. A test's own `process.env` is a copy, on which TZ has no effect. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  original = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
  }

  async teardown() {
    if (this.original === undefined) delete process.env.TZ;
    else process.env.TZ = this.original;
    await super.teardown();
  }
};
