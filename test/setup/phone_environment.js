const {TestEnvironment} = require('jest-environment-node');

/** With the `node` condition Firestore uses its gRPC build, which runs outside a browser and a phone. */
module.exports = class PhoneEnvironment extends TestEnvironment {
    customExportConditions = ['require', 'react-native', 'node'];

    constructor(...args) {
        super(...args);
        // Expo replaces these globals with stubs under Jest; native_modules.ts puts them back.
        this.global.nodeGlobals = {
            fetch,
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
    }
};
