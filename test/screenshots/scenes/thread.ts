import {setMediaBehavior} from '@dev/stand_in/client';
import {readSample} from '@dev/stand_in/samples';
import {buildMessagePreview} from '@domain/message';

import {signInAs} from '../../browser/sign_in_as';
import {storeCustomerFile} from '../../factories/attachment_thread';
import {buildMessage} from '../../factories/documents';
import {appendMessages, createThread} from '../../factories/thread';
import {createWorkspace, updateDocument} from '../../factories/workspace';
import {stallListeners} from '../scene_actions';

const CUSTOMER_NAME = 'Noura Al-Salem';
const LONG_PRESS_MS = 900;
const MINUTE_MS = 60_000;
const QUESTION = {id: 'question', body: 'It arrived like this. Can you replace it?'};
const QUOTE = buildMessagePreview(buildMessage(QUESTION));
const ALTERNATING_BODIES = [
    'Is the oak table in stock?',
    'Yes, in two sizes.',
    'كم سعر المقاس الكبير؟',
    '2,450 ريال شامل التوصيل',
];

function buildReply(sender, body, overrides = {}) {
    return {sender_type: 'agent', sender_id: sender?.id ?? null, body, delivery: 'read', ...overrides};
}

function buildEvent(actor, event) {
    return {sender_type: 'system', sender_id: actor?.id ?? null, kind: 'note', body: '', event};
}

function listAlternatingMessages(agent, count) {
    return Array.from({length: count}, (_, index) => {
        const body = ALTERNATING_BODIES[index % ALTERNATING_BODIES.length];
        return index % 2 === 0 ? {body} : buildReply(agent, body);
    });
}

/** These scenes add messages, so each has a workspace of its own. */
async function signInWithThread(preview, listMessages) {
    const workspace = await createWorkspace();
    const {conversation} = await createThread(workspace, await listMessages(workspace));
    await signInAs(preview, workspace, workspace.agent);
    return {workspace, conversation};
}

function defineThreadScene(listMessages, run, expectedError) {
    return {
        expectedError,
        login: null,
        async run(preview) {
            const thread = await signInWithThread(preview, listMessages);
            await preview.pressButton(CUSTOMER_NAME);
            await preview.page.getByTestId('thread.list').waitFor();
            await run({...preview, ...thread});
        },
    };
}

export const SCENES = {
    seeded: {
        async run({capture, page, pressButton, translate}) {
            await pressButton(CUSTOMER_NAME);
            await page.getByTestId('thread.list').locator('img').first().waitFor();
            await capture('thread_conversation');
            await pressButton(new RegExp(`^${translate('common.back')}$`));
            await pressButton('أحمد القحطاني');
            await page.getByTestId('thread.list').locator('img').first().waitFor();
            await capture('thread_arabic_conversation');
        },
    },
    text: defineThreadScene(
        ({agent, colleague}) => [
            QUESTION,
            {body: 'أريد iPhone 15 اليوم، ورقمي +966 50 000 0001 للتواصل'},
            {body: 'Thanks!'},
            buildReply(colleague, 'Track it at https://darhome.example/48213 or write to care@example.com'),
            buildReply(agent, 'Of course. A new one ships today.', {quote: QUOTE, reaction: '❤️'}),
            buildReply(agent, 'نعتذر عن ذلك يا نورة. سنشحن لك البديل اليوم، ويصلك خلال يومين.', {delivery: 'sent'}),
            buildReply(colleague, '@Omar Farouk نستبدله لها دون رسوم.', {
                kind: 'note',
                mentioned_agent_ids: [agent.id],
            }),
            buildReply(colleague, 'Done.', {kind: 'note'}),
        ],
        async ({capture, findText, page}) => {
            await capture('thread_text');
            await findText('Of course').click({delay: LONG_PRESS_MS});
            await capture('thread_message_options');
            await page.mouse.click(200, 100);
            await findText('+966 50 000 0001').click();
            await capture('thread_phone_number');
        },
    ),
    content: defineThreadScene(
        ({agent, supervisor, label, team}) => [
            buildReply(agent, 'Hello Noura, order 48213 is ready.', {
                content: {type: 'template', name: 'order_ready', language: 'en', variables: []},
            }),
            {
                body: '',
                content: {type: 'location', latitude: 24.8, longitude: 46.6, name: 'Home', address: 'Al Malqa, Riyadh'},
            },
            {body: '', content: {type: 'contact_card', contacts: [{name: 'Fahad Al-Salem', phones: ['0500000002']}]}},
            {body: '', content: {type: 'unsupported'}},
            buildEvent(supervisor, {type: 'team_assigned', team_id: team.id}),
            buildEvent(null, {type: 'agent_assigned', agent_id: agent.id}),
            buildEvent(agent, {type: 'label_added', label_id: label.id}),
            buildEvent(supervisor, {type: 'status_changed', status: 'snoozed', snoozed_until: Date.now() + MINUTE_MS}),
        ],
        ({capture}) => capture('thread_content'),
    ),
    sticker: defineThreadScene(
        async (workspace) => [
            {body: 'This is the one I meant'},
            {...(await storeCustomerFile(workspace, await readSample('armchair'))), content: {type: 'sticker'}},
            {body: '', content: {type: 'sticker'}},
        ],
        async ({capture, page}) => {
            await page.getByTestId('thread.list').locator('img').first().waitFor();
            await capture('thread_sticker');
        },
    ),
    delivery: defineThreadScene(
        ({agent}) => [
            QUESTION,
            buildReply(agent, 'A new one ships today.', {delivery: 'unconfirmed'}),
            buildReply(agent, 'Is the address the same?', {delivery: 'failed', failure_code: 'channel_unauthorized'}),
        ],
        async ({capture, findText, page, pressButton, setOffline, translate, workspace}) => {
            await setMediaBehavior(workspace.workspaceId, {is_failing: true});
            await pressButton(translate('media.attach'));
            await page
                .getByRole('button', {name: translate('media.documents'), exact: true})
                .last()
                .click();
            await pressButton(translate('composer.send'));
            await findText(translate('errors.upload_failed')).waitFor();
            await setOffline(true);
            await findText(QUESTION.body).click({delay: LONG_PRESS_MS});
            await pressButton(new RegExp(`^${translate('thread.quote')}$`));
            await page.getByRole('textbox').last().fill('Of course. A new one ships today.');
            await pressButton(translate('composer.send'));
            await page.getByRole('textbox').last().blur();
            await capture('thread_delivery');
            await pressButton(translate('common.delete'));
            await capture('thread_delete_failed');
        },
        /status of 503/,
    ),
    scrolling: defineThreadScene(
        ({agent}) => [
            QUESTION,
            ...listAlternatingMessages(agent, 104),
            buildReply(agent, 'Of course.', {quote: QUOTE}),
        ],
        async ({capture, conversation, findText, page, pressButton, translate, workspace}) => {
            await page.getByTestId('thread.list').evaluate((list) => (list.scrollTop = 400));
            await page.getByRole('button', {name: translate('thread.jumpToLatest')}).waitFor();
            await appendMessages(workspace, conversation, [{body: 'Hello?'}, {body: 'Are you there?'}]);
            await findText(translate('thread.newMessages', {count: 2})).waitFor();
            await capture('thread_new_messages');
            await pressButton(translate('thread.jumpToLatest'));
            await pressButton(QUESTION.body);
            await page.getByTestId('thread.highlighted_row').waitFor();
            await capture('thread_focused');
        },
    ),
    states: {
        login: null,
        async run(preview) {
            const {capture, findText, page, pressButton, setOffline, translate} = preview;
            await signInWithThread(preview, () => []);
            await findText(CUSTOMER_NAME).waitFor();
            await pressButton(CUSTOMER_NAME);
            await findText(translate('thread.emptyTitle')).waitFor();
            await capture('thread_empty');
            await preview.openTab('team');
            await findText('Huda Zayed').waitFor();
            await stallListeners(page);
            await pressButton('Huda Zayed');
            await capture('thread_loading');
            await setOffline(true);
            await capture('thread_offline');
        },
    },
    member: {
        async run({capture, openTab, page, pressButton}) {
            await openTab('team');
            await pressButton('Omar Farouk');
            await page.getByTestId('thread.list').waitFor();
            await capture('thread_member_chat');
        },
    },
    newMember: {
        login: null,
        async run(preview) {
            const {capture, findText, openTab, pressButton, translate} = preview;
            const {workspace} = await signInWithThread(preview, () => []);
            await openTab('team');
            await pressButton('Huda Zayed');
            await findText(translate('thread.emptyTitle')).waitFor();
            await capture('thread_member_empty');
            await updateDocument(workspace, 'agents', workspace.colleague.id, {is_active: false});
            await findText(translate('thread.deactivated')).waitFor();
            await capture('thread_member_deactivated');
        },
    },
};
