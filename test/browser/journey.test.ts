import {postCustomerInput} from '@dev/stand_in/client';

import {getChannelDeliveries} from '../factories/stand_in';
import {createWorkspace, getDocuments, updateDocument} from '../factories/workspace';
import {waitUntil} from '../wait_until';
import {launchBrowser, openPreview} from './preview';
import {signInAs} from './sign_in_as';

const JOURNEY_TIMEOUT_MS = 420_000;
const CUSTOMER = {channel: 'whatsapp', name: 'Noura Al-Salem', phone: '+966500000001'};
const REPLY = 'Yes, it ships today';
const NOTE = 'Ask the warehouse to pack it twice';

let browser;
let preview;
let workspace;

function pressExactButton(name) {
    return preview.pressButton(new RegExp(`^${name}$`));
}

async function sendText(text) {
    await preview.findField('Message').fill(text);
    await pressExactButton('Send');
}

function waitForDocument(collectionName, expectedFields) {
    return waitUntil(async () =>
        expect(await getDocuments(workspace, collectionName)).toContainEqual(expect.objectContaining(expectedFields)),
    );
}

async function answerCustomer() {
    await preview.pressByRole('radio', /^Unassigned/);
    await postCustomerInput(workspace.address, {...CUSTOMER, text: 'Is this lamp in stock?', sample: 'cracked_lamp'});
    await preview.pressButton(CUSTOMER.name);
    await sendText(REPLY);
    await waitUntil(async () =>
        expect(await getChannelDeliveries(workspace)).toMatchObject([{message: {body: REPLY}}]),
    );
}

async function writeNoteAndResolve() {
    await preview.pressByRole('radio', 'Note');
    await sendText(NOTE);
    await waitForDocument('conversations', {last_message: expect.objectContaining({kind: 'note'})});
    await pressExactButton('Resolve');
    await waitForDocument('conversations', {status: 'resolved'});
    await preview.openTab('inbox');
}

async function searchForNote() {
    const searchLabel = preview.translate('inbox.search');
    await preview.pressButton(searchLabel);
    await preview.findField(searchLabel).fill('warehouse');
    await preview.page.getByTestId('search.match').waitFor();
}

async function chatWithColleague() {
    await preview.openTab('team');
    await preview.pressButton(workspace.colleague.name);
    await sendText('The lamp is sorted');
    await waitForDocument('memberMessages', {to_id: workspace.colleague.id, body: 'The lamp is sorted'});
    await pressExactButton('Back');
}

async function callCustomerFromProfile() {
    await preview.page.getByRole('tab', {name: 'Keypad', exact: true}).waitFor();
    await preview.openTab('customers');
    await preview.pressButton(CUSTOMER.name);
    await pressExactButton('Call');
    await preview.findText(/^0:0\d$/).waitFor();
    await pressExactButton('Hang up');
    await waitForDocument('callLogs', {number: CUSTOMER.phone, outcome: 'answered'});
}

async function signOutFromSettings() {
    await preview.openTab('team');
    await pressExactButton('Settings');
    await preview.pressByRole('radio', 'Busy');
    await waitForDocument('agents', {id: workspace.agent.id, availability: 'busy'});
    await pressExactButton('Sign out');
    await pressExactButton(preview.translate('settings.confirmSignOut'));
    await preview.findText('Sign in to Jawab').waitFor();
}

beforeAll(async () => {
    workspace = await createWorkspace();
    await updateDocument(workspace, 'agents', workspace.agent.id, {extension: '201'});
    browser = await launchBrowser();
    preview = await openPreview(browser);

    await signInAs(preview, workspace, workspace.agent);
    await answerCustomer();
    await writeNoteAndResolve();
    await searchForNote();
    await chatWithColleague();
    await callCustomerFromProfile();
    await signOutFromSettings();
}, JOURNEY_TIMEOUT_MS);

afterAll(() => browser?.close());

describe('a journey from sign-in to sign-out', () => {
    it('delivers the reply to the channel, and not the note', async () => {
        expect(await getChannelDeliveries(workspace)).toMatchObject([{message: {body: REPLY}}]);
    });

    it('contacts no host but loopback', () => {
        expect([...preview.contactedHosts].sort()).toEqual(['127.0.0.1', 'localhost']);
    });

    it('prints no console error', () => {
        expect(preview.consoleErrors).toEqual([]);
    });
});
