import {signInAs} from '../../browser/sign_in_as';
import {createWorkspace, updateDocument} from '../../factories/workspace';
import {denyListeners, findSkeleton, stallListeners, suspendLongTimers} from '../scene_actions';

const CUSTOMER_NUMBER = '0500000001';

function createPhoneActions({page, findText, openTab, translate}) {
    const pressExactButton = (name) =>
        page.getByRole('button', {name, exact: true}).filter({visible: true}).last().click();
    return {
        pressExactButton,
        controlLine: (method, argument) =>
            page.evaluate(([name, value]) => window.standIns.phoneLine[name](value), [method, argument]),
        async pressKeys(keys) {
            for (const key of keys) {
                await pressExactButton(key);
            }
        },
        async openConnectedTab(tab) {
            await openTab(tab);
            await findText(new RegExp(`· ${translate('calls.line_connected')}$`)).waitFor();
        },
    };
}

export const SCENES = {
    keypad: {
        async run(preview) {
            const {capture, page, pressButton, translate} = preview;
            const {controlLine, openConnectedTab, pressKeys} = createPhoneActions(preview);
            await openConnectedTab('keypad');
            await capture('phone_keypad_empty');
            await pressKeys(CUSTOMER_NUMBER);
            // The first match is the Inbox's row.
            await page.getByText('Noura Al-Salem').nth(1).waitFor();
            await capture('phone_keypad_match');
            await controlLine('failLine');
            await capture('phone_keypad_line_failed');
            await controlLine('setAutomatic', false);
            await pressButton(translate('common.retry'));
            await capture('phone_keypad_connecting');
        },
    },
    nothingToDial: {
        login: null,
        async run(preview) {
            const {capture, findText, page, translate} = preview;
            const {openConnectedTab, pressExactButton} = createPhoneActions(preview);
            const workspace = await createWorkspace();
            await updateDocument(workspace, 'agents', workspace.agent.id, {extension: '201'});
            await signInAs(preview, workspace, workspace.agent);
            await openConnectedTab('keypad');
            await pressExactButton(translate('calls.call'));
            await findText(translate('calls.nothingToDial')).waitFor();
            await capture('phone_keypad_nothing_to_dial');
            await page.context().grantPermissions(['clipboard-read']);
            await pressExactButton(translate('calls.paste'));
            await findText(translate('calls.nothingToPaste')).waitFor();
            await capture('phone_keypad_nothing_to_paste');
        },
    },
    noExtension: {
        login: 'agentWithoutExtension',
        async run({capture, findText, openTab, translate}) {
            await openTab('keypad');
            await capture('phone_keypad_no_extension');
            await openTab('calls');
            await findText(translate('calls.emptyTitle')).waitFor();
            await capture('phone_calls_empty');
        },
    },
    history: {
        async run(preview) {
            const {capture, findText, setOffline, translate} = preview;
            await createPhoneActions(preview).openConnectedTab('calls');
            await findText('Priya Nair').waitFor();
            await capture('phone_calls');
            await setOffline(true);
            await findText(translate('common.offline')).waitFor();
            await capture('phone_calls_offline');
        },
    },
    call: {
        login: 'agent',
        async run(preview) {
            const {capture, findText, openTab, pressButton, pressByRole, translate} = preview;
            const {controlLine, openConnectedTab, pressExactButton, pressKeys} = createPhoneActions(preview);
            await openConnectedTab('keypad');
            await controlLine('setAutomatic', false);
            await pressKeys(CUSTOMER_NUMBER);
            await pressExactButton(translate('calls.call'));
            await findText('Noura Al-Salem').waitFor();
            await capture('phone_call_calling');
            await controlLine('startRinging');
            await capture('phone_call_ringing');
            await controlLine('answerCall');
            await pressByRole('switch', translate('calls.mute'));
            await capture('phone_call_connected');
            await pressExactButton(translate('tabs.keypad'));
            await pressKeys('12#');
            await capture('phone_call_tones');
            await pressExactButton(translate('calls.minimize'));
            await openTab('inbox');
            await capture('phone_call_bar');
            await pressButton(translate('calls.returnToCall'));
            await controlLine('endCall', 'connection_lost');
            await capture('phone_call_ended');
        },
    },
    sheetDuringCall: {
        async run(preview) {
            const {capture, findText, openTab, pressButton, translate} = preview;
            const {controlLine, openConnectedTab, pressExactButton} = createPhoneActions(preview);
            await openConnectedTab('calls');
            await controlLine('receiveCall', '204');
            await pressExactButton(translate('calls.answer'));
            await pressExactButton(translate('calls.minimize'));
            await openTab('customers');
            await preview.findField(translate('customers.searchPlaceholder')).fill('zainab');
            await pressButton('Zainab Qureshi');
            await findText(translate('customers.noConversations')).waitFor();
            await pressButton(translate('customers.messageAction'));
            await findText(translate('composer.templatesTitle')).waitFor();
            await capture('phone_call_bar_sheet');
        },
    },
    incoming: {
        login: 'agent',
        async run(preview) {
            const {capture, translate} = preview;
            const {controlLine, openConnectedTab, pressExactButton} = createPhoneActions(preview);
            await openConnectedTab('calls');
            await controlLine('receiveCall', '+971500000042');
            await capture('phone_call_incoming');
            await controlLine('denyMicrophone');
            await pressExactButton(translate('calls.answer'));
            await capture('phone_call_microphone_denied');
        },
    },
    historyLoading: {
        async run({capture, openTab, page, translate}) {
            await stallListeners(page);
            await openTab('calls');
            await findSkeleton({page, translate}).waitFor();
            await capture('phone_calls_loading');
        },
    },
    historyDenied: {
        async run({capture, findText, openTab, page, translate}) {
            await denyListeners(page, 'callLogs');
            await openTab('calls');
            await findText(translate('common.loadFailed')).waitFor();
            await capture('phone_calls_failed');
        },
    },
    remoteEnd: {
        login: 'agent',
        async run(preview) {
            const {capture, page, translate} = preview;
            const {controlLine, openConnectedTab, pressExactButton} = createPhoneActions(preview);
            await openConnectedTab('calls');
            await suspendLongTimers(page);
            await controlLine('receiveCall', '+971500000042');
            await controlLine('endCall', 'remote_hangup');
            await capture('phone_call_missed');
            await controlLine('receiveCall', '+966500000001');
            await pressExactButton(translate('calls.answer'));
            await controlLine('endCall', 'remote_hangup');
            await capture('phone_call_hung_up');
        },
    },
};
