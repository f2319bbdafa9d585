import * as logger from 'firebase-functions/logger';
import {object} from 'yup';

import type {Channel} from '@domain/channel';

import {isFallbackName} from '../../contacts/contact_name';
import {getCustomerConversationSnapshot} from '../../conversations/conversation_lookup';
import type {ChannelEvent} from '../channel_event';
import {labelSchema, matchesSchema} from '../event_fields';
import {getAuthorizationHeaders, getGraphNode, type GraphApi} from './graph_api';

const PROFILE_TIMEOUT_MS = 1500;

const profileSchema = object({name: labelSchema, username: labelSchema}).required();

async function fetchProfileName(api: GraphApi, channel: Channel, customerId: string): Promise<string | null> {
    const headers = await getAuthorizationHeaders(api, channel);
    if (!headers) {
        return null;
    }
    const path = `${encodeURIComponent(customerId)}?fields=${channel.type === 'instagram' ? 'name,username' : 'name'}`;
    const profile = await getGraphNode(api, {path, headers, timeoutMs: PROFILE_TIMEOUT_MS});
    return matchesSchema(profileSchema, profile) ? profile.name || profile.username || null : null;
}

/** Messenger and Instagram webhooks carry no name. A message waits for the look-up only while its customer has none. */
export async function addCustomerName(api: GraphApi, channel: Channel, event: ChannelEvent): Promise<ChannelEvent> {
    if (event.type !== 'message' || channel.type === 'whatsapp') {
        return event;
    }
    try {
        const database = {firestore: api.firestore, workspaceId: channel.workspace_id};
        const snapshot = await getCustomerConversationSnapshot(database, channel.id, event.external_customer_id);
        const conversation = snapshot.data();
        return conversation && !isFallbackName(conversation.contact_name, conversation.contact_phone)
            ? event
            : {...event, customer_name: await fetchProfileName(api, channel, event.external_customer_id)};
    } catch (error) {
        logger.warn(`profile look-up on channel (${channel.workspace_id}/${channel.id}) failed: ${String(error)}`);
        return event;
    }
}
