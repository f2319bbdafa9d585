import {getCollection} from '@functions/collections';

import {getAdminFirestore} from '../../factories/admin_app';
import {createConversation, createDocument, getDocuments, updateDocument} from '../../factories/workspace';
import {stallListeners, suspendLongTimers} from '../scene_actions';

const LONG_NAME = 'Abdulrahman bin Mohammed Al-Otaibi of Riyadh Interiors';

async function getSeededWorkspace({address}) {
    const firestore = getAdminFirestore();
    const {docs} = await firestore.collection('workspaces').where('base_url', '==', `https://${address}`).get();
    const workspace = {firestore, workspaceId: docs[0].id};
    const agents = await getDocuments(workspace, 'agents');
    return {...workspace, findAgent: (firstName) => agents.find(({name}) => name.startsWith(firstName))};
}

/** Runs `run` in a conversation that exists only for the scene. */
async function runInTemporaryConversation(preview, assigneeName, fields, run) {
    const workspace = await getSeededWorkspace(preview.logins.supervisor);
    const assigneeId = workspace.findAgent(assigneeName).id;
    const conversation = await createConversation(workspace, {assignee_agent_id: assigneeId, ...fields});
    try {
        await preview.pressButton(conversation.contact_name);
        await preview.findText(preview.translate('thread.emptyTitle')).waitFor();
        await run(workspace, conversation);
    } finally {
        await getCollection(workspace, 'conversations').doc(conversation.id).delete();
        await getCollection(workspace, 'contacts').doc(conversation.contact_id).delete();
    }
}

async function openSeededConversation({page, pressButton}) {
    await pressButton('Noura Al-Salem');
    await page.getByTestId('thread.list').locator('img').first().waitFor();
}

async function capturePage({capture, pressButton, translate}, key, stateName) {
    await pressButton(new RegExp(`^${translate(key)}(?!:)`));
    await capture(stateName);
    await pressButton(translate('common.back'));
}

export const SCENES = {
    menu: {
        async run(preview) {
            const {capture, pressButton, translate} = preview;
            await openSeededConversation(preview);
            await pressButton(translate('conversation.menu'));
            await capture('conversation_menu');
            await capturePage(preview, 'conversation.assign', 'conversation_assign');
            await capturePage(preview, 'conversation.priority', 'conversation_priority');
            await capturePage(preview, 'conversation.labels', 'conversation_labels');
        },
    },
    snooze: {
        async run(preview) {
            const {capture, findField, pressButton, pressByRole, translate} = preview;
            await openSeededConversation(preview);
            await pressButton(translate('conversation.menu'));
            await pressByRole('radio', translate('conversation.snooze'));
            await capture('conversation_snooze');
            await pressButton(translate('conversation.customTime'));
            await capture('conversation_snooze_custom');
            await findField(translate('conversation.date')).fill('2020-01-01');
            await capture('conversation_snooze_past');
        },
    },
    macros: {
        login: 'agent',
        run: (preview) =>
            runInTemporaryConversation(preview, 'Omar', {contact_name: 'Salma Idris'}, async () => {
                const {capture, pressButton, translate} = preview;
                await pressButton(translate('conversation.menu'));
                await capturePage(preview, 'conversation.assign', 'conversation_assign_as_agent');
                await pressButton(translate('conversation.runMacro'));
                await capture('conversation_macros');
                await pressButton('Start a return');
                await capture('conversation_macro_steps');
                await pressButton(translate('common.back'));
                await pressButton('Hand over to Sales');
                await capture('conversation_macro_denied');
            }),
    },
    header: {
        run: (preview) =>
            runInTemporaryConversation(preview, 'Layla', {contact_name: LONG_NAME}, async (workspace, {id}) => {
                const {capture, findField, pressButton, pressByRole, setOffline, translate} = preview;
                const marker = {id: workspace.findAgent('Omar').id, is_typing: true, expires_at: Date.now() + 120_000};
                await getCollection(workspace, 'conversations')
                    .doc(id)
                    .collection('viewers')
                    .doc(marker.id)
                    .set(marker);
                await pressButton(translate('conversation.menu'));
                await pressByRole('radio', translate('conversation.snooze'));
                await suspendLongTimers(preview.page);
                await pressButton(translate('conversation.tomorrow'));
                await preview.page.getByTestId('thread.list').waitFor();
                await capture('conversation_snoozed_with_viewer');
                await pressButton(translate('common.undo'));
                await setOffline(true);
                await findField(translate('composer.inputLabel')).focus();
                await capture('conversation_offline_keyboard');
            }),
    },
    loading: {
        async run(preview) {
            const {capture, findText, page, pressButton, setOffline, translate} = preview;
            await openSeededConversation(preview);
            await pressButton(translate('conversation.menu'));
            await pressButton(translate('conversation.viewCustomer'));
            await findText(translate('status.resolved')).waitFor();
            await stallListeners(page);
            await findText(translate('status.resolved')).click();
            await capture('conversation_loading');
            await setOffline(true);
            await findText(translate('common.offlineBody')).waitFor();
            await capture('conversation_offline_unloaded');
        },
    },
    search: {
        async run(preview) {
            const {capture, findField, logins, pressButton, translate} = preview;
            const workspace = await getSeededWorkspace(logins.supervisor);
            const teams = [];
            try {
                for (const name of ['Returns desk', 'Riyadh showroom', 'Billing']) {
                    teams.push(await createDocument(workspace, 'teams', {name, member_ids: [], auto_assign: false}));
                }
                await openSeededConversation(preview);
                await pressButton(translate('conversation.menu'));
                await pressButton(translate('conversation.assign'));
                await capture('conversation_assign_long');
                await findField(translate('conversation.searchAssignees')).fill('re');
                await capture('conversation_assign_search');
            } finally {
                await Promise.all(teams.map(({id}) => getCollection(workspace, 'teams').doc(id).delete()));
            }
        },
    },
    unavailable: {
        login: 'agent',
        run: (preview) =>
            runInTemporaryConversation(preview, 'Omar', {contact_name: 'Salma Idris'}, async (workspace, {id}) => {
                const {capture, findField, findText, pressButton, translate} = preview;
                await findField(translate('composer.inputLabel')).fill(
                    'The oak table is back on Tuesday. Shall I hold one?',
                );
                await updateDocument(workspace, 'conversations', id, {
                    assignee_agent_id: workspace.findAgent('Huda').id,
                });
                await findText(translate('errors.conversation_unavailable')).waitFor();
                await capture('conversation_unavailable_unsent');
                await pressButton(translate('conversation.discard'));
                await capture('conversation_discard');
                await pressButton(translate('conversation.confirmDiscard'));
                await capture('conversation_unavailable');
            }),
    },
};
