import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {setGlobalOptions} from 'firebase-functions/options';

import type {GraphApi} from './channels/meta/graph_api';
import {createMessengerConnector} from './channels/meta/messenger_connector';
import {createMetaWebhook} from './channels/meta/meta_webhook';
import {createWhatsAppConnector} from './channels/meta/whatsapp_connector';
import {createWebchatConnector} from './channels/webchat/webchat_connector';
import {createWebchatWebhook} from './channels/webchat/webchat_webhook';
import {createFunctions} from './create_functions';
import type {ObjectStore} from './media/object_store';
import {createGorushRelay} from './push/gorush_relay';
import type {ServerServices} from './services';
import {functionsRegion, readSettings, SECRETS} from './settings';
import {createWorkspaceConfigEndpoint} from './workspaces/workspace_config_endpoint';

setGlobalOptions({region: functionsRegion, secrets: SECRETS});

const firestore = getFirestore(initializeApp());
let services: ServerServices | undefined;

function getGraphApi(): GraphApi {
    return {firestore, baseUrl: readSettings().graphApiUrl};
}

/** Most requests access no file, so the AWS SDK is loaded at first use. */
function createLazyObjectStore(): ObjectStore {
    let store: Promise<ObjectStore> | undefined;
    function loadStore(): Promise<ObjectStore> {
        store ??= import('./media/s3_object_store').then((s3) => s3.createS3ObjectStore(readSettings().mediaStore));
        return store;
    }
    return {
        createUploadUrl: async (...args) => (await loadStore()).createUploadUrl(...args),
        createDownloadUrl: async (...args) => (await loadStore()).createDownloadUrl(...args),
        getObjectInfo: async (...args) => (await loadStore()).getObjectInfo(...args),
        putObject: async (...args) => (await loadStore()).putObject(...args),
    };
}

function createServices(): ServerServices {
    const messengerConnector = createMessengerConnector(getGraphApi());
    return {
        firestore,
        getCurrentTime: Date.now,
        channelConnectors: {
            whatsapp: createWhatsAppConnector(getGraphApi()),
            messenger: messengerConnector,
            instagram: messengerConnector,
            webchat: createWebchatConnector(firestore, Date.now),
        },
        objectStore: createLazyObjectStore(),
        pushRelay: createGorushRelay(readSettings().pushRelay),
    };
}

function getServices(): ServerServices {
    services ??= createServices();
    return services;
}

// Firebase deploys each key of the CommonJS exports under its own name; an exported object would add a prefix.
module.exports = {
    ...createFunctions(getServices),
    metaWebhook: createMetaWebhook(getServices, getGraphApi),
    webchatWebhook: createWebchatWebhook(getServices),
    getWorkspaceConfig: createWorkspaceConfigEndpoint(firestore, () => readSettings().projectConfig),
};
