import {signInAs} from '../../browser/sign_in_as';
import {createConversation, createWorkspace, updateDocument} from '../../factories/workspace';
import {waitUntilLoaded} from '../scene_actions';

const LONG_PRESS_MS = 900;
const ALMOST_ONE_DAY_MS = 23.5 * 60 * 60 * 1000;
const LONG_REPLY =
    'Sorry about that, Noura. A replacement ships today, and the courier will collect the broken lamp on the same visit. ';

async function openConversation(preview, name) {
    await preview.pressButton(name);
    await preview.page.getByTestId('composer').waitFor();
    await waitUntilLoaded(preview);
}

function getInput({findField, translate}) {
    return findField(translate('composer.inputLabel'));
}

export const SCENES = {
    reply: {
        async run(preview) {
            const {capture, language, pressButton, translate} = preview;
            await openConversation(preview, 'Noura Al-Salem');
            await capture('composer_empty');
            await pressButton(translate('composer.savedReplies'));
            await capture('composer_saved_replies');
            await getInput(preview).pressSequentially(language === 'ar' ? 'مر' : 're');
            await capture('composer_saved_replies_filtered');
            await getInput(preview).pressSequentially('x');
            await capture('composer_saved_replies_no_match');
        },
    },
    limits: {
        async run(preview) {
            await openConversation(preview, 'Daniel Moreau');
            await getInput(preview).fill(LONG_REPLY.repeat(8));
            await preview.capture('composer_near_limit');
            await getInput(preview).fill(LONG_REPLY.repeat(9));
            await preview.capture('composer_over_limit');
            await getInput(preview).fill('Hello {{contact.first_name}}, how can I help?');
            await preview.capture('composer_unfilled_variable');
        },
    },
    note: {
        async run(preview) {
            const {capture, pressButton, pressByRole, translate} = preview;
            await openConversation(preview, 'Noura Al-Salem');
            await pressByRole('radio', translate('composer.note'));
            await capture('composer_note');
            await pressButton(translate('composer.mention'));
            await capture('composer_mentions');
        },
    },
    previews: {
        async run(preview) {
            const {capture, findText, page, pressButton, translate} = preview;
            await openConversation(preview, 'Noura Al-Salem');
            await findText('It arrived like this').click({delay: LONG_PRESS_MS});
            await pressButton(new RegExp(`^${translate('thread.quote')}$`));
            await capture('composer_quote');
            await pressButton(translate('media.attach'));
            await pressButton(translate('media.library'));
            await page.getByTestId('composer').locator('img').first().waitFor();
            await getInput(preview).fill(LONG_REPLY.repeat(2));
            await capture('composer_full');
        },
    },
    member: {
        async run(preview) {
            await preview.openTab('team');
            await openConversation(preview, 'Omar Farouk');
            await getInput(preview).focus();
            await preview.capture('composer_member');
        },
    },
    emptyLists: {
        login: null,
        async run(preview) {
            const {capture, pressButton, translate} = preview;
            const workspace = await createWorkspace();
            const {agent} = workspace;
            const conversation = await createConversation(workspace, {
                assignee_agent_id: agent.id,
                last_inbound_at: Date.now() - ALMOST_ONE_DAY_MS,
            });
            await signInAs(preview, workspace, agent);
            await openConversation(preview, conversation.contact_name);
            await pressButton(translate('composer.savedReplies'));
            await capture('composer_no_saved_replies');
            await getInput(preview).fill(LONG_REPLY);
            await updateDocument(workspace, 'conversations', conversation.id, {last_inbound_at: 0});
            await preview.findText(translate('composer.draftKept')).waitFor();
            await capture('composer_closed_with_draft');
            await pressButton(translate('composer.chooseTemplate'));
            await capture('composer_no_templates');
        },
    },
    closed: {
        async run(preview) {
            const {capture, findField, language, pressButton, translate} = preview;
            await openConversation(preview, 'Mia Chen');
            await capture('composer_closed_instagram');
            await pressButton(translate('common.back'));
            await openConversation(preview, 'Yusuf Bakr');
            await capture('composer_closed_whatsapp');
            await pressButton(translate('composer.chooseTemplate'));
            await preview.findText('Order update').waitFor();
            await capture('composer_templates');
            await pressButton(language === 'ar' ? 'Delivery date' : 'Order update');
            await pressButton(translate('composer.sendTemplate'));
            await capture('composer_template_invalid');
            await pressButton(/Yusuf$/);
            await findField(translate('composer.templateVariable', {variable: '{{2}}'})).fill('48213');
            await capture('composer_template_filled');
        },
    },
};
