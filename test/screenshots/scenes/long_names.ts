import {signInAs} from '../../browser/sign_in_as';
import {createThread} from '../../factories/thread';
import {createDocument, createWorkspace, updateDocument} from '../../factories/workspace';

const CUSTOMER_NAME = 'عبدالرحمن بن عبدالعزيز المهيدب للتجارة والمقاولات العامة';
const AGENT_NAME = 'Maria-Alexandra Konstantinopoulou Fernández';
const COLLEAGUE_NAME = 'Mohammed bin Abdullah bin Sulaiman Al-Rajhi';
const LABEL_TITLE = 'Waiting for the warehouse to confirm';

async function createWorkspaceWithLongNames() {
    const workspace = await createWorkspace();
    const {agent, colleague, label} = workspace;
    await updateDocument(workspace, 'agents', agent.id, {name: AGENT_NAME});
    await updateDocument(workspace, 'agents', colleague.id, {name: COLLEAGUE_NAME});
    const longLabel = await createDocument(workspace, 'labels', {title: LABEL_TITLE, color: '#8b5cf6'});
    const labelIds = [longLabel.id, label.id];
    const note = {sender_type: 'agent', sender_id: colleague.id, kind: 'note', body: 'Approved.'};
    const {conversation} = await createThread(workspace, [{body: 'متى يصل الطلب؟'}, note], {
        contact_name: CUSTOMER_NAME,
        label_ids: labelIds,
        priority: 'high',
    });
    await updateDocument(workspace, 'contacts', conversation.contact_id, {
        company: 'Al-Muhaidib General Trading and Contracting Company',
        email: 'abdulrahman.almuhaidib@procurement.muhaidib.example',
        label_ids: labelIds,
    });
    return workspace;
}

export const SCENES = {
    screens: {
        login: null,
        async run(preview) {
            const {capture, findText, openTab, page, pressButton, translate} = preview;
            const workspace = await createWorkspaceWithLongNames();
            await signInAs(preview, workspace, workspace.agent);
            await findText(LABEL_TITLE).waitFor();
            await capture('long_names_inbox');
            await pressButton(CUSTOMER_NAME);
            await findText('متى يصل الطلب؟').waitFor();
            await capture('long_names_conversation');
            await pressButton(translate('conversation.menu'));
            await capture('long_names_menu');
            await pressButton(translate('conversation.viewCustomer'));
            await findText('Al-Muhaidib General').waitFor();
            await capture('long_names_profile');
            await openTab('team');
            await findText(COLLEAGUE_NAME).waitFor();
            await capture('long_names_members');
            await pressButton(translate('common.settings'));
            await page.getByRole('switch', {name: translate('notifications.mentions')}).waitFor();
            await capture('long_names_settings');
        },
    },
};
