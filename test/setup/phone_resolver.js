const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Takes the sheet library's `react-native` field, as Metro does. */
function selectNativeEntry(manifest) {
    return manifest.name === '@gorhom/bottom-sheet' ? {...manifest, main: manifest['react-native']} : manifest;
}

module.exports = (request, options) => {
    // Only Firestore needs its Node build. Authentication runs the build that the phone runs.
    const conditions = request === '@firebase/auth' ? ['require', 'react-native', 'default'] : options.conditions;
    return resolveWorklets(request, {...options, conditions, packageFilter: selectNativeEntry});
};
