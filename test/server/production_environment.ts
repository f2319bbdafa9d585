/** Every setting of the production entry, with all outside services at `serverUrl`. */
export function buildProductionEnvironment(projectId, serverUrl) {
    return {
        GCLOUD_PROJECT: projectId,
        FIREBASE_CONFIG: JSON.stringify({projectId}),
        FUNCTIONS_REGION: 'europe-west1',
        WEB_API_KEY: 'web-key',
        GRAPH_API_URL: `${serverUrl}/v26.0`,
        MEDIA_STORE_ENDPOINT: serverUrl,
        MEDIA_STORE_REGION: 'us-east-1',
        MEDIA_STORE_BUCKET: 'media',
        MEDIA_STORE_ACCESS_KEY_ID: 'key-id',
        MEDIA_STORE_SECRET_ACCESS_KEY: 'secret-key',
        PUSH_RELAY_URL: serverUrl,
        PUSH_RELAY_TOKEN: 'relay-token',
        IOS_BUNDLE_ID: 'com.example.jawab',
    };
}
