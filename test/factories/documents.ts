import {randomUUID} from 'node:crypto';

import {getWaitingSortKey} from '@domain/conversation';

export function buildAgent(overrides = {}) {
    const id = randomUUID();
    return {
        id,
        workspace_id: 'workspace',
        name: 'Omar Farouk',
        email: `${id}@darhome.example`,
        role: 'agent',
        availability: 'online',
        extension: null,
        language: 'en',
        avatar_url: null,
        is_active: true,
        ...overrides,
    };
}

export function buildContact(overrides = {}) {
    return {
        id: randomUUID(),
        workspace_id: 'workspace',
        name: 'Noura Al-Salem',
        sort_name: (overrides.name ?? 'Noura Al-Salem').toLowerCase(),
        phone: null,
        email: null,
        company: null,
        location: null,
        label_ids: [],
        ...overrides,
    };
}

export function buildConversation(overrides = {}) {
    const now = Date.now();
    const conversation = {
        id: randomUUID(),
        workspace_id: 'workspace',
        contact_id: randomUUID(),
        contact_name: 'Noura Al-Salem',
        contact_phone: null,
        channel: 'whatsapp',
        channel_id: 'whatsapp',
        external_customer_id: randomUUID(),
        status: 'open',
        snoozed_until: null,
        priority: 'none',
        assignee_agent_id: null,
        assignee_team_id: null,
        label_ids: [],
        mentioned_agent_ids: [],
        created_at: now,
        last_message_at: now,
        last_message: null,
        last_sequence: 0,
        last_inbound_at: now,
        waiting_since: null,
        unread_count: 0,
        has_failed_reply: false,
        revision: 1,
        ...overrides,
    };
    return {...conversation, waiting_sort_key: getWaitingSortKey(conversation)};
}

export function buildMessage(overrides = {}) {
    const id = overrides.id ?? randomUUID();
    return {
        id,
        client_id: id,
        conversation_id: 'conversation',
        sequence: 1,
        sender_type: 'contact',
        sender_id: null,
        kind: 'reply',
        body: 'Is it in stock?',
        attachment_ids: [],
        attachments: [],
        content: null,
        event: null,
        quote: null,
        mentioned_agent_ids: [],
        reaction: null,
        created_at: Date.now(),
        delivery: 'delivered',
        failure_code: null,
        external_id: null,
        claimed_at: null,
        ...overrides,
    };
}

export function buildAttachment(overrides = {}) {
    return {
        id: randomUUID(),
        type: 'image',
        mime: 'image/jpeg',
        size_bytes: 1024,
        file_name: 'lamp.jpg',
        duration_s: null,
        width: 800,
        height: 600,
        waveform: null,
        ...overrides,
    };
}

export function buildInboundMessage(overrides = {}) {
    return {
        external_id: randomUUID(),
        external_customer_id: '966500000001',
        customer_name: 'Noura Al-Salem',
        customer_phone: '+966500000001',
        is_echo: false,
        client_id: null,
        sent_at: Date.now(),
        body: 'Is it in stock?',
        attachments: [],
        content: null,
        quoted_external_id: null,
        ...overrides,
    };
}

export function buildOutgoingContent(overrides = {}) {
    return {
        kind: 'reply',
        body: 'A new one ships today.',
        attachment: null,
        quote: null,
        mentioned_agent_ids: [],
        template: null,
        ...overrides,
    };
}
