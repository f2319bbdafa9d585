const {TestEnvironment} = require('jest-environment-node');

/**
 * The emulators close idle connections. While rendering keeps the event loop busy, fetch can reuse such a connection
 * before it sees the close, and the request fails as if offline.
 */
function fetchWithoutKeepAlive(input, init) {
    const request = new Request(input, init);
    request.headers.set('connection', 'close');
    return fetch(request);
}

/** The `node` condition serves firebase-admin, with which the tests create their data. */
module.exports = class PhoneEnvironment extends TestEnvironment {
    customExportConditions = ['require', 'react-native', 'node'];
    timers = [];

    constructor(...args) {
        super(...args);
        // Expo replaces these globals with stubs under Jest; native_modules.ts puts them back.
        this.global.nodeGlobals = {
            fetch: fetchWithoutKeepAlive,
            Headers,
            Request,
            Response,
            FormData,
            Blob,
            AbortController,
            AbortSignal,
            URL,
            URLSearchParams,
            TextDecoder,
            structuredClone,
        };
        this.global.setTimeout = (...timerArguments) => this.trackTimer(setTimeout(...timerArguments));
        this.global.setInterval = (...timerArguments) => this.trackTimer(setInterval(...timerArguments));
    }

    trackTimer(timer) {
        // Weak, or every callback that ever ran would keep its screens in memory.
        this.timers.push(new WeakRef(timer));
        return timer;
    }

    /**
     * Firebase leaves request timeouts running after `deleteApp`: 45 s in WebChannel, and 60 s in Auth. A `waitFor`
     * that a failed test leaves pending would poll forever once its timeout is cleared, so intervals are cleared too.
     */
    teardown() {
        this.timers.forEach((timer) => clearTimeout(timer.deref()));
        return super.teardown();
    }
};
