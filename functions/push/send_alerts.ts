import {GrpcStatus, Timestamp} from 'firebase-admin/firestore';
import {logger} from 'firebase-functions/logger';

import type {Agent} from '@domain/agent';
import type {Alert, AlertKind, PushRegistration} from '@domain/notification';

import {getCollection} from '../collections';
import type {WorkspaceContext} from '../services';
import type {PushNotification} from './push_relay';
import {PUSH_WORDING} from './push_wording';

/** Must exceed the time for which a trigger can be retried, because the stored alert is what prevents a second push. */
const ALERT_RETENTION_MS = 14 * 24 * 60 * 60 * 1000;
const MAX_DEVICES_PER_AGENT = 20;

/** `sequence` is that of the message that causes the alert; with `subjectId` it identifies the event. */
type AlertEvent = {kind: AlertKind; subjectId: string; sequence: number};

/** Resolves to false if an earlier run has already created `alert`. */
async function claimAlert(context: WorkspaceContext, alert: Alert): Promise<boolean> {
    // The TTL policy in firestore.indexes.json needs a Timestamp.
    const storedAlert = {...alert, delete_at: Timestamp.fromMillis(alert.created_at + ALERT_RETENTION_MS)};
    try {
        await getCollection(context, 'alerts').doc(alert.id).create(storedAlert);
        return true;
    } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === GrpcStatus.ALREADY_EXISTS) {
            return false;
        }
        throw error;
    }
}

async function getRegistrations(context: WorkspaceContext, agentId: string): Promise<PushRegistration[]> {
    const {docs} = await getCollection(context, 'pushRegistrations')
        .where('agent_id', '==', agentId)
        .limit(MAX_DEVICES_PER_AGENT)
        .get();
    // A reinstall can register the same token under a new id.
    const registrations = docs.map((snapshot) => snapshot.data());
    return [...new Map(registrations.map((registration) => [registration.token, registration])).values()];
}

async function removeDeadRegistration(context: WorkspaceContext, {id, token}: PushRegistration): Promise<void> {
    const snapshot = await getCollection(context, 'pushRegistrations').doc(id).get();
    // The device may have stored a new token since the push was sent.
    if (snapshot.data()?.token === token) {
        await snapshot.ref.delete({lastUpdateTime: snapshot.updateTime});
    }
}

/** Never rejects: the alert is already claimed, so a retried trigger would not push again. */
async function pushNotifications(context: WorkspaceContext, notifications: PushNotification[]): Promise<void> {
    try {
        const {deadRegistrations} = await context.pushRelay.sendNotifications(notifications);
        await Promise.all(deadRegistrations.map((registration) => removeDeadRegistration(context, registration)));
    } catch (error) {
        logger.warn('Push failed', {
            workspace_id: context.workspaceId,
            notification_count: notifications.length,
            reason: String(error),
        });
    }
}

async function sendAlert(context: WorkspaceContext, event: AlertEvent, recipient: Agent): Promise<void> {
    const alert: Alert = {
        id: `${event.subjectId}_${event.sequence}_${recipient.id}`,
        workspace_id: context.workspaceId,
        agent_id: recipient.id,
        kind: event.kind,
        subject_id: event.subjectId,
        created_at: context.getCurrentTime(),
    };
    // Read before the claim, so that a failed read leaves the alert to the retry.
    const registrations = await getRegistrations(context, recipient.id);
    const isClaimed = await claimAlert(context, alert);
    if (isClaimed && registrations.length > 0) {
        const wording = PUSH_WORDING[recipient.language][event.kind];
        await pushNotifications(
            context,
            registrations.map((registration) => ({registration, ...wording, sound: 'default', data: alert})),
        );
    }
}

/** Stores one alert for each recipient and pushes it to their devices, at most once for each `event`. */
export async function sendAlerts(context: WorkspaceContext, event: AlertEvent, recipients: Agent[]): Promise<void> {
    await Promise.all(recipients.map((recipient) => sendAlert(context, event, recipient)));
}
