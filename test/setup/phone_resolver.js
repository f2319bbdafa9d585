const resolveWorklets = require('react-native-worklets/jest/resolver');

const CONDITIONS_BY_PACKAGE = {
    '@firebase/auth': ['require', 'react-native', 'default'],
    // The browser build speaks WebChannel, as the phone does. The Node build speaks gRPC, and the emulator corrupts a
    // gRPC stream when a write coincides with a new listener: https://github.com/firebase/firebase-tools/issues/8654
    '@firebase/firestore': ['require', 'browser', 'default'],
};

/** Takes the sheet library's `react-native` field, as Metro does. */
function selectNativeEntry(manifest) {
    return manifest.name === '@gorhom/bottom-sheet' ? {...manifest, main: manifest['react-native']} : manifest;
}

module.exports = (request, options) => {
    const conditions = CONDITIONS_BY_PACKAGE[request] ?? options.conditions;
    return resolveWorklets(request, {...options, conditions, packageFilter: selectNativeEntry});
};
