import type {Firestore} from 'firebase-admin/firestore';

import type {ChannelConnector} from '@functions/channels/channel_connector';
import type {ObjectStore} from '@functions/media/object_store';
import type {PushRelay} from '@functions/push/push_relay';
import type {ServerServices} from '@functions/services';

import {
    getMedia,
    getMediaInfo,
    getMediaUrl,
    postChannelDelivery,
    postPushNotifications,
    putMedia,
} from '../stand_in/client';

const objectStore: ObjectStore = {
    createUploadUrl: (key, {mime}) => Promise.resolve({url: getMediaUrl(key), headers: {'content-type': mime}}),
    createDownloadUrl: (key) => Promise.resolve(getMediaUrl(key)),
    getObjectInfo: getMediaInfo,
    putObject: putMedia,
};

const pushRelay: PushRelay = {
    async sendNotifications(notifications) {
        await postPushNotifications(notifications);
        return {deadRegistrations: []};
    },
};

export function createStandInServices(firestore: Firestore, sendMessage = postChannelDelivery): ServerServices {
    const connector: ChannelConnector = {sendMessage, downloadMedia: (_channel, source) => getMedia(source)};
    return {
        firestore,
        getCurrentTime: Date.now,
        channelConnectors: {whatsapp: connector, messenger: connector, instagram: connector, webchat: connector},
        objectStore,
        pushRelay,
    };
}
