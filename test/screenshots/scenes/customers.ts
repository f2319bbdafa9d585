import {getCollection} from '@functions/collections';

import {signInAs} from '../../browser/sign_in_as';
import {createConversation, createWorkspace} from '../../factories/workspace';
import {findSkeleton, stallListeners, suspendLongTimers} from '../scene_actions';

async function openProfile({openTab, findField, pressButton, translate}, query, name) {
    await openTab('customers');
    await findField(translate('customers.searchPlaceholder')).fill(query);
    await pressButton(new RegExp(name));
}

export const SCENES = {
    list: {
        async run({capture, findField, findText, openTab, setOffline, translate}) {
            await openTab('customers');
            await findText('Elena Petrova').waitFor();
            await capture('customers_list');
            const searchField = findField(translate('customers.searchPlaceholder'));
            await searchField.fill('sa');
            await findText('Saffron').waitFor();
            await capture('customers_search');
            await searchField.fill('');
            await searchField.blur();
            await setOffline(true);
            await findText(translate('common.offline')).waitFor();
            await capture('customers_offline');
        },
    },
    loading: {
        async run({capture, findText, openTab, page, setOffline, translate}) {
            await stallListeners(page);
            await openTab('customers');
            await findSkeleton({page, translate}).waitFor();
            await capture('customers_loading');
            await setOffline(true);
            await findText(translate('common.offlineBody')).waitFor();
            await capture('customers_offline_unloaded');
        },
    },
    empty: {
        login: 'emptyWorkspace',
        async run({capture, findText, openTab, translate}) {
            await openTab('customers');
            await findText(translate('customers.emptyTitle')).waitFor();
            await capture('customers_empty');
        },
    },
    restricted: {
        login: 'restricted',
        async run({capture, findText, openTab, translate}) {
            await openTab('customers');
            await findText(translate('common.noCustomerAccess')).waitFor();
            await capture('customers_no_access');
        },
    },
    profile: {
        async run(preview) {
            const {capture, findText, pressButton, translate} = preview;
            await openProfile(preview, 'noura', 'Noura Al-Salem');
            await findText(translate('status.resolved')).waitFor();
            await capture('customers_profile');
            await pressButton(translate('customers.editCustomer'));
            await capture('customers_edit');
        },
    },
    profileLoading: {
        async run({capture, findText, openTab, page, pressButton, translate}) {
            await openTab('customers');
            await findText('Elena Petrova').waitFor();
            await stallListeners(page);
            await pressButton(/Elena Petrova/);
            await findSkeleton({page, translate}).waitFor();
            await capture('customers_profile_loading');
        },
    },
    sparseProfile: {
        async run(preview) {
            const {capture, findText, pressButton, translate} = preview;
            await openProfile(preview, 'zainab', 'Zainab Qureshi');
            await findText(translate('customers.noConversations')).waitFor();
            await suspendLongTimers(preview.page);
            await pressButton(`${translate('customers.emailAction')}, ${translate('tabs.unavailable')}`);
            await capture('customers_profile_sparse');
            await pressButton(translate('customers.messageAction'));
            await capture('customers_start_conversation');
        },
    },
    form: {
        async run({capture, findField, findText, openTab, pressButton, setOffline, translate}) {
            const fillField = (name, text) => findField(translate(`customers.${name}`)).fill(text);
            await openTab('customers');
            await pressButton(translate('customers.addCustomer'));
            await capture('customers_add');
            await fillField('phone', '050 12');
            await fillField('email', 'dana@mail');
            await pressButton(translate('common.save'));
            await findText(translate('customers.nameRequired')).waitFor();
            await capture('customers_add_invalid');
            await fillField('name', 'Dana Al-Harbi');
            await fillField('phone', '050 000 0099');
            await fillField('email', 'dana@harbi.example');
            await setOffline(true);
            await pressButton(translate('common.save'));
            await findText(translate('errors.network_unavailable')).waitFor();
            await capture('customers_add_failed');
            await pressButton(translate('common.back'));
            await findText(translate('customers.discardTitle')).waitFor();
            await capture('customers_discard');
        },
    },
    deleted: {
        login: null,
        async run(preview) {
            const {capture, findText, openTab, pressButton, translate} = preview;
            const workspace = await createWorkspace();
            const {contact_id: id, contact_name: name} = await createConversation(workspace);
            await signInAs(preview, workspace, workspace.agent);
            await openTab('customers');
            await pressButton(name);
            await findText(translate('customers.pastConversations')).waitFor();
            await getCollection(workspace, 'contacts').doc(id).delete();
            await findText(translate('customers.unavailableTitle')).waitFor();
            await capture('customers_unavailable');
        },
    },
};
