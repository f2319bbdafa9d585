import {randomUUID} from 'node:crypto';

import {computeSignature} from './channel_fixtures';

export const CUSTOMER_NUMBER = '966500000001';

export function buildWhatsAppMessage(overrides = {}) {
    const type = overrides.type ?? 'text';
    return {
        from: CUSTOMER_NUMBER,
        id: `wamid.${randomUUID()}`,
        timestamp: String(Math.floor(Date.now() / 1000)),
        type,
        ...(type === 'text' && {text: {body: 'هل المصباح متوفر؟'}}),
        ...overrides,
    };
}

export function buildWhatsAppEntry(phoneNumberId, valueFields) {
    const value = {
        messaging_product: 'whatsapp',
        metadata: {display_phone_number: '966110000000', phone_number_id: phoneNumberId},
        contacts: [{profile: {name: 'نورة السالم'}, wa_id: CUSTOMER_NUMBER, user_id: 'SA.1001'}],
        ...valueFields,
    };
    return {id: '102290129340398', changes: [{field: 'messages', value}]};
}

export function buildWhatsAppPayload(...entry) {
    return {object: 'whatsapp_business_account', entry};
}

export function buildMessengerItem(fields) {
    return {sender: {id: '7001'}, recipient: {id: '9001'}, timestamp: 1_790_000_000_123, ...fields};
}

/** Meta escapes non-ASCII characters, so parsing and serializing its body again changes the bytes. */
export function serializeAsMeta(payload) {
    const escapeCharacter = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
    return JSON.stringify(payload).replace(/[\u0080-\uffff]/g, escapeCharacter);
}

export function postMetaWebhook(url, signingSecret, payload) {
    const body = serializeAsMeta(payload);
    const headers = {'Content-Type': 'application/json', 'X-Hub-Signature-256': computeSignature(signingSecret, body)};
    return fetch(url, {method: 'POST', headers, body});
}
