const {AndroidConfig, withAndroidManifest, withGradleProperties} = require('expo/config-plugins');

const DISABLED_FIREBASE_FLAGS = ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'];

// At the default of 6 MB, stored threads could leave no room for the send queue.
const ASYNC_STORAGE_SIZE_MB = '200';

function withoutFirebaseAutoInit(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
        for (const flag of DISABLED_FIREBASE_FLAGS) {
            AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, 'false');
        }
        return manifestConfig;
    });
}

/** A library whose manifest allows backups, as the compressor's MP3 encoder may, would fail the manifest merger. */
function withBackupOverride(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
        AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['tools:replace'] = 'android:allowBackup';
        return manifestConfig;
    });
}

function withAsyncStorageSize(config) {
    return withGradleProperties(config, (gradleConfig) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            gradleConfig.modResults,
            'AsyncStorage_db_size_in_MB',
            ASYNC_STORAGE_SIZE_MB,
        );
        return gradleConfig;
    });
}

module.exports = (config) => withAsyncStorageSize(withBackupOverride(withoutFirebaseAutoInit(config)));
