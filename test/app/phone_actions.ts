import {fireEvent, screen} from '@testing-library/react-native';

import {buildContact} from '../factories/documents';
import {createDocument, createWorkspace, getDocuments, updateDocument} from '../factories/workspace';
import {waitUntil} from '../wait_until';
import {launchSignedIn, openTab, pressButton} from './user_actions';

export const CUSTOMER_NUMBER = '+966500000001';

/** Signs in on extension 201, in a workspace with one customer and a colleague on 204. The line is left connecting. */
export async function launchWithExtension(role = 'agent') {
    const workspace = await createWorkspace();
    await Promise.all([
        updateDocument(workspace, 'agents', workspace[role].id, {extension: '201'}),
        updateDocument(workspace, 'agents', workspace.colleague.id, {extension: '204'}),
        createDocument(workspace, 'contacts', buildContact({name: 'Noura Al-Salem', phone: CUSTOMER_NUMBER})),
    ]);
    const device = await launchSignedIn(workspace, workspace[role]);
    await waitUntil(() => expect(device.phoneLine.status.lineState).toBe('connecting'));
    return {workspace, device, phoneLine: device.phoneLine};
}

export async function launchConnected(tabLabel, role) {
    const context = await launchWithExtension(role);
    context.phoneLine.connectLine();
    await openTab(tabLabel);
    await screen.findByText('Ext. 201 · Connected');
    return context;
}

export async function pressKeys(keys) {
    for (const key of keys) {
        fireEvent.press(await screen.findByLabelText(key));
    }
}

export async function dialNumber(keys) {
    await pressKeys(keys);
    await screen.findByTestId('keypad.number');
    await pressButton('Call');
}

/** Resolves to the server's call logs once there is at least one. */
export function waitForCallLogs(workspace) {
    return waitUntil(async () => {
        const callLogs = await getDocuments(workspace, 'callLogs');
        expect(callLogs).not.toHaveLength(0);
        return callLogs;
    });
}
