import {findSkeleton, stallListeners} from '../scene_actions';

export const SCENES = {
    list: {
        async run({capture, findField, findText, openTab, setOffline, translate}) {
            await openTab('team');
            await findText('Karim Mansour').waitFor();
            await capture('members_list');
            const searchField = findField(translate('team.searchPlaceholder'));
            await searchField.fill('sa');
            await capture('members_search');
            await searchField.fill('Zaid');
            await findText(translate('team.noMatchTitle')).waitFor();
            await capture('members_no_match');
            await searchField.fill('');
            await searchField.blur();
            await setOffline(true);
            await findText(translate('common.offline')).waitFor();
            await capture('members_offline');
        },
    },
    empty: {
        login: 'emptyWorkspace',
        async run({capture, findText, openTab, translate}) {
            await openTab('team');
            await findText(translate('team.emptyTitle')).waitFor();
            await capture('members_empty');
        },
    },
    loading: {
        login: null,
        async run({capture, logins, openTab, page, signIn, translate}) {
            await stallListeners(page, 'agents');
            await signIn(logins.supervisor);
            await openTab('team');
            await findSkeleton({page, translate}).waitFor();
            await capture('members_loading');
        },
    },
};
