const { TestEnvironment } = require('jest-environment-node');

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Starts each test file in UTC and defines the global `setTimeZone(timeZone)`.
 * A test's own `process.env` is a copy, so assigning `TZ` there has no effect on `Date`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone('UTC');
    this.global.setTimeZone = setTimeZone;
  }
};
