import {getAuth} from 'firebase-admin/auth';

import {postPushNotifications} from '@dev/stand_in/client';
import {getCollection} from '@functions/collections';

import {getAdminApp, getAdminFirestore} from '../../factories/admin_app';
import {suspendLongTimers} from '../scene_actions';

async function openAccounts({pressButton, translate}) {
    await pressButton(translate('common.settings'));
    await pressButton(translate('settings.switchAccount'));
}

async function submitAccount({page, submitSignIn, translate}, login) {
    await submitSignIn(login);
    await page.getByLabel(translate('signIn.password'), {exact: true}).waitFor({state: 'detached'});
}

async function addAccount(preview, login) {
    await openAccounts(preview);
    await preview.pressButton(preview.translate('accounts.add'));
    await submitAccount(preview, login);
}

async function getSavedAccounts(page) {
    return JSON.parse(await page.evaluate("localStorage.getItem('device/accounts')")).data.accounts;
}

/** Disables the login only while `task` runs, because other scenes use it. */
async function runWithDisabledLogin({email}, task) {
    const auth = getAuth(getAdminApp());
    const {uid} = await auth.getUserByEmail(email);
    await auth.updateUser(uid, {disabled: true});
    try {
        await task();
    } finally {
        await auth.updateUser(uid, {disabled: false});
    }
}

/** Sends a push straight to the stand-in relay, which changes no seeded data. */
async function captureAlert({capture, page, pressButton, translate}, stateName, {workspace, agent}, alertFields) {
    const token = await page.evaluate('standIns.push.getToken()');
    const alert = {id: stateName, workspace_id: workspace.id, agent_id: agent.id, ...alertFields};
    await postPushNotifications([{registration: {token}, data: alert}]);
    await page.getByTestId('alert_card').waitFor();
    await capture(stateName);
    await pressButton(translate('notifications.dismiss'));
}

export const SCENES = {
    switching: {
        expectedError: /status of 400/,
        login: 'agent',
        async run(preview) {
            const {capture, findText, logins, page, pressButton, translate} = preview;
            await openAccounts(preview);
            await pressButton(translate('accounts.add'));
            await capture('accounts_add');
            await submitAccount(preview, logins.emptyWorkspace);
            await addAccount(preview, logins.supervisor);
            await openAccounts(preview);
            await capture('accounts');

            const [{agent}] = await getSavedAccounts(page);
            await suspendLongTimers(page);
            await runWithDisabledLogin(logins.agent, async () => {
                await pressButton(logins.agent.email);
                await findText(translate('accounts.sessionEnded')).waitFor();
            });
            await capture('accounts_switch_failed');
            await pressButton(translate('accounts.sessionEnded'));
            await capture('accounts_sign_in_again');
            await pressButton(translate('common.back'));
            await pressButton(translate('accounts.removeNamed', {name: agent.name}));
            await capture('accounts_remove');
        },
    },
    expiry: {
        expectedError: /status of 400/,
        login: 'emptyWorkspace',
        async run(preview) {
            const {capture, findText, logins, page, translate} = preview;
            await addAccount(preview, logins.supervisor);
            await runWithDisabledLogin(logins.supervisor, async () => {
                await page.reload();
                await findText(translate('signIn.expiredSubtitle')).waitFor();
            });
            await capture('sign_in_expired');
        },
    },
    alerts: {
        login: 'agent',
        async run(preview) {
            const {logins, page} = preview;
            await addAccount(preview, logins.supervisor);
            const [otherAccount, account] = await getSavedAccounts(page);
            const database = {firestore: getAdminFirestore(), workspaceId: account.workspace.id};
            const {docs} = await getCollection(database, 'conversations')
                .orderBy('last_message_at', 'desc')
                .limit(1)
                .get();
            const assignment = {kind: 'assigned', subject_id: docs[0].id};
            await suspendLongTimers(page);
            await captureAlert(preview, 'alerts_conversation', account, assignment);
            await captureAlert(preview, 'alerts_member', account, {
                kind: 'member_message',
                subject_id: otherAccount.agent.id,
            });
            await captureAlert(preview, 'alerts_other_account', otherAccount, assignment);
        },
    },
};
