import type {Firestore} from 'firebase-admin/firestore';

import type {ChannelType} from '@domain/channel';

import type {ChannelConnector} from './channels/channel_connector';
import type {ObjectStore} from './media/object_store';
import type {PushRelay} from './push/push_relay';

/** What an entry point hands to `createFunctions`. */
export type ServerServices = {
    firestore: Firestore;
    getCurrentTime: () => number;
    channelConnectors: Record<ChannelType, ChannelConnector>;
    objectStore: ObjectStore;
    pushRelay: PushRelay;
};

export type WorkspaceContext = ServerServices & {workspaceId: string};
