import {DomainError} from '@domain/errors';
import {buildAgent, buildConversation} from '@test/factories/documents';

import {applyPendingChanges, createPendingChangeQueue, MAX_PENDING_CHANGES} from './pending_change_queue';

const SET_URGENT = {type: 'set_priority', value: 'urgent'};
const RESOLVE = {type: 'set_status', value: 'resolved'};

const stallResponse = () => new Promise(() => {});
const refuseRequest = () => Promise.reject(new DomainError('already_assigned', 'refused by the test'));

function createQueue() {
    const actor = buildAgent();
    const context = {actor, now: Date.now(), agents: [actor], teams: [], labels: []};
    const {store, submitRequest} = createPendingChangeQueue();
    return {
        actor,
        store,
        conversation: buildConversation({revision: 1}),
        submitChange: ({id}, change, sendToServer) =>
            submitRequest({conversationId: id, changes: [change], context, sendToServer}),
        applyOverlay: (snapshot) => applyPendingChanges(snapshot, store.getState()),
    };
}

describe('pending change queue', () => {
    it('applies a change before the server has answered', () => {
        const {conversation, submitChange, applyOverlay} = createQueue();

        submitChange(conversation, SET_URGENT, stallResponse);

        expect(applyOverlay(conversation).priority).toBe('urgent');
    });

    it('keeps the identity of another conversation', () => {
        const {conversation, submitChange, applyOverlay} = createQueue();
        const otherConversation = buildConversation();

        submitChange(conversation, SET_URGENT, stallResponse);

        expect(applyOverlay(otherConversation)).toBe(otherConversation);
    });

    it.each([
        [2, 'urgent'],
        [3, 'low'],
        [4, 'low'],
    ])('after acceptance at revision 3, shows a low snapshot of revision %i as %s', async (revision, expected) => {
        const {conversation, submitChange, applyOverlay} = createQueue();

        await submitChange(conversation, SET_URGENT, async () => ({revision: 3}));

        expect(applyOverlay({...conversation, priority: 'low', revision}).priority).toBe(expected);
    });

    it('removes only the refused change', async () => {
        const {conversation, submitChange, applyOverlay} = createQueue();
        const refusal = submitChange(conversation, SET_URGENT, refuseRequest);
        submitChange(conversation, RESOLVE, stallResponse);

        await expect(refusal).rejects.toMatchObject({code: 'already_assigned'});

        expect(applyOverlay(conversation)).toMatchObject({priority: 'none', status: 'resolved'});
    });

    it('shows the snapshot when it forbids the pending change', () => {
        const {actor, conversation, submitChange, applyOverlay} = createQueue();
        const takenConversation = {...conversation, assignee_agent_id: 'colleague', revision: 2};

        submitChange(conversation, {type: 'assign_agent', value: actor.id}, stallResponse);

        expect(applyOverlay(takenConversation)).toBe(takenConversation);
    });

    it('holds a change while the earlier one is unanswered, without blocking another conversation', async () => {
        const {conversation, submitChange} = createQueue();
        const sendSecondRequest = jest.fn(stallResponse);
        submitChange(conversation, SET_URGENT, stallResponse);
        submitChange(conversation, RESOLVE, sendSecondRequest);

        await submitChange(buildConversation(), RESOLVE, async () => ({revision: 2}));

        expect(sendSecondRequest).not.toHaveBeenCalled();
    });

    it('sends the next change after a refusal', async () => {
        const {conversation, submitChange} = createQueue();
        const sendSecondRequest = jest.fn(async () => ({revision: 2}));

        await Promise.allSettled([
            submitChange(conversation, SET_URGENT, refuseRequest),
            submitChange(conversation, RESOLVE, sendSecondRequest),
        ]);

        expect(sendSecondRequest).toHaveBeenCalledTimes(1);
    });

    it('evicts accepted changes beyond the limit', async () => {
        const {store, submitChange} = createQueue();

        for (let index = 0; index <= MAX_PENDING_CHANGES; index += 1) {
            await submitChange(buildConversation(), RESOLVE, async () => ({revision: 2}));
        }

        expect(store.getState()).toHaveLength(MAX_PENDING_CHANGES);
    });

    it('refuses a change while the limit of unanswered ones is reached', async () => {
        const {conversation, submitChange} = createQueue();
        for (let index = 0; index < MAX_PENDING_CHANGES; index += 1) {
            submitChange(conversation, RESOLVE, stallResponse);
        }

        await expect(submitChange(conversation, RESOLVE, stallResponse)).rejects.toMatchObject({code: 'server_busy'});
    });
});
