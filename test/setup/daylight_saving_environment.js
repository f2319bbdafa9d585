const {TestEnvironment} = require('jest-environment-node');

/** Runs a test file in Cairo's time zone. A test cannot set `TZ` itself, because Jest gives it a copy of `process.env`. */
module.exports = class DaylightSavingEnvironment extends TestEnvironment {
    previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

    setup() {
        process.env.TZ = 'Africa/Cairo';
        return super.setup();
    }

    teardown() {
        process.env.TZ = this.previousTimeZone;
        return super.teardown();
    }
};
