import {randomUUID} from 'node:crypto';

import {json, Router, type Request} from 'express';
import {object, string} from 'yup';

import type {SendResult} from '@functions/channels/channel_connector';

import {CHANNEL_OUTCOMES, type ChannelBehavior, type ChannelDelivery} from './protocol';

type DeliveryRequest = Request<{workspaceId: string}, unknown, Omit<ChannelDelivery, 'result' | 'received_at'>>;

const channelBehaviorSchema = object({outcome: string().required().oneOf(CHANNEL_OUTCOMES)});

function buildSendResult({outcome}: ChannelBehavior): SendResult {
    switch (outcome) {
        case 'sent':
            return {outcome, external_id: randomUUID()};
        case 'refused':
            return {outcome, code: 'channel_refused'};
        case 'retryable':
            return {outcome, code: 'channel_rate_limited'};
        case 'unknown':
            return {outcome};
    }
}

/** The receiving end of all four channels. It records every call, also a repeated or a refused one. */
export function createChannelRoutes(): Router {
    const deliveriesByWorkspaceId = new Map<string, ChannelDelivery[]>();
    const behaviorsByWorkspaceId = new Map<string, ChannelBehavior>();
    const getDeliveries = (workspaceId: string) => deliveriesByWorkspaceId.get(workspaceId) ?? [];
    const getBehavior = (workspaceId: string): ChannelBehavior =>
        behaviorsByWorkspaceId.get(workspaceId) ?? {outcome: 'sent'};
    const router = Router();

    router
        .route('/channel-behavior/:workspaceId')
        .get((request, response) => {
            response.json(getBehavior(request.params.workspaceId));
        })
        .put(json(), (request, response) => {
            behaviorsByWorkspaceId.set(request.params.workspaceId, channelBehaviorSchema.validateSync(request.body));
            response.sendStatus(204);
        });

    router
        .route('/channel-deliveries/:workspaceId')
        .get((request, response) => {
            response.json(getDeliveries(request.params.workspaceId));
        })
        .post(json(), (request: DeliveryRequest, response) => {
            const {workspaceId} = request.params;
            const result = buildSendResult(getBehavior(workspaceId));
            const delivery: ChannelDelivery = {...request.body, result, received_at: Date.now()};
            deliveriesByWorkspaceId.set(workspaceId, [...getDeliveries(workspaceId), delivery]);
            response.json(result);
        });

    return router;
}
