import {defineSecret, defineString, projectID} from 'firebase-functions/params';

const DEFAULT_GRAPH_API_URL = 'https://graph.facebook.com/v26.0';

export const functionsRegion = defineString('FUNCTIONS_REGION');
const webApiKey = defineString('WEB_API_KEY');
const graphApiUrl = defineString('GRAPH_API_URL', {default: DEFAULT_GRAPH_API_URL});
const mediaEndpoint = defineString('MEDIA_STORE_ENDPOINT');
const mediaRegion = defineString('MEDIA_STORE_REGION');
const mediaBucket = defineString('MEDIA_STORE_BUCKET');
const mediaAccessKeyId = defineString('MEDIA_STORE_ACCESS_KEY_ID');
const mediaSecretAccessKey = defineSecret('MEDIA_STORE_SECRET_ACCESS_KEY');
const pushRelayUrl = defineString('PUSH_RELAY_URL');
const pushRelayToken = defineSecret('PUSH_RELAY_TOKEN');
const iosBundleId = defineString('IOS_BUNDLE_ID');

export const SECRETS = [mediaSecretAccessKey, pushRelayToken];

/** Throws an error that names every missing setting. Call it during a request: a deployment has no values yet. */
export function readSettings() {
    const missingNames: string[] = [];
    function readRequired(parameter: {name: string; value: () => string}): string {
        const value = parameter.value().trim();
        if (value === '') {
            missingNames.push(parameter.name);
        }
        return value;
    }

    const settings = {
        projectConfig: {
            functions_region: readRequired(functionsRegion),
            firebase: {apiKey: readRequired(webApiKey), projectId: readRequired(projectID)},
        },
        graphApiUrl: (graphApiUrl.value().trim() || DEFAULT_GRAPH_API_URL).replace(/\/+$/, ''),
        mediaStore: {
            endpoint: readRequired(mediaEndpoint),
            region: readRequired(mediaRegion),
            bucket: readRequired(mediaBucket),
            accessKeyId: readRequired(mediaAccessKeyId),
            secretAccessKey: readRequired(mediaSecretAccessKey),
        },
        pushRelay: {
            url: readRequired(pushRelayUrl),
            token: readRequired(pushRelayToken),
            iosBundleId: readRequired(iosBundleId),
        },
    };
    if (missingNames.length > 0) {
        throw new Error(`missing settings: ${missingNames.join(', ')}; see docs/deployment.md`);
    }
    return settings;
}
