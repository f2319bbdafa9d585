import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {pressBackKey} from '@test/app/back_key';
import {createContacts, launchCustomers, scrollToText} from '@test/app/customer_actions';
import {getStoredText} from '@test/app/device';
import {openTab, pressButton, pressByRole, typeIntoField} from '@test/app/user_actions';
import {getDocuments, updateDocument} from '@test/factories/workspace';

const NOURA = {name: 'Noura Al-Salem', phone: '+966500000001', email: 'orders@tulip.example', company: 'Dune Design'};
const PRIYA = {name: 'Priya Nair', phone: '+971550000017'};

function buildNumberedContacts(count) {
    return Array.from({length: count}, (_, index) => ({name: `Buyer ${String(index + 1).padStart(3, '0')}`}));
}

async function renameCustomer(currentName, newName) {
    await pressButton(new RegExp(currentName));
    await pressButton('Edit customer');
    await typeIntoField('Name', newName);
    await pressButton('Save');
    await screen.findByRole('heading', {name: newName});
    await pressButton('Back');
}

async function launchNewCustomerForm(contacts = [PRIYA]) {
    const launch = await launchCustomers(contacts);
    await pressButton('Add customer');
    await typeIntoField('Name', 'Dana Harbi');
    return launch;
}

/** iOS cancels the swipe on a screen that prevents its dismissal, and reports the attempt. */
async function swipeBack() {
    const nativeScreen = await waitFor(() => screen.UNSAFE_getByProps({preventNativeDismiss: true}));
    fireEvent(nativeScreen, 'nativeDismissCancelled', {nativeEvent: {dismissCount: 1}});
}

describe('the Customers list', () => {
    it('reaches a customer beyond the first hundred by scrolling', async () => {
        await launchCustomers(buildNumberedContacts(110));

        expect(await scrollToText('customers.list', 'Buyer 110', 110)).toBeOnTheScreen();
    });

    it('stores only its first page', async () => {
        const {device} = await launchCustomers(buildNumberedContacts(60));

        await waitFor(() => expect(getStoredText(device)).toContain('Buyer 050'));

        expect(getStoredText(device)).not.toContain('Buyer 051');
    });

    it('shows the stored page after a restart with no network', async () => {
        const {device} = await launchCustomers([NOURA]);
        await waitFor(() => expect(getStoredText(device)).toContain(NOURA.name));
        device.setAirplaneMode(true);

        await device.restartApp();
        await openTab('Customers');

        expect(await screen.findByText(NOURA.name)).toBeOnTheScreen();
    });

    it('shows a new customer without a refresh', async () => {
        const {workspace} = await launchCustomers();
        await screen.findByText('No customers yet');

        await createContacts(workspace, [NOURA]);

        expect(await screen.findByText(NOURA.name)).toBeOnTheScreen();
    });

    it('shows an edit on a later page after going back', async () => {
        await launchCustomers(buildNumberedContacts(60));
        await scrollToText('customers.list', 'Buyer 060', 60);

        await renameCustomer('Buyer 060', 'Buyer Zainab');

        expect(await scrollToText('customers.list', 'Buyer Zainab', 60)).toBeOnTheScreen();
    });
});

describe('the Customers search', () => {
    it.each([
        ['name', 'salem', 'Salem'],
        ['phone', '٠٥٠٠٠٠٠٠٠١', '+966 50 000 0001'],
        ['email', 'orders@', 'orders'],
        ['company', 'dune', 'Dune'],
    ])('finds a customer by %s and highlights the match', async (_field, query, expectedMatch) => {
        await launchCustomers([NOURA, PRIYA]);

        await typeIntoField('Search customers', query);

        expect(await screen.findByTestId('search.match')).toHaveTextContent(expectedMatch);
        expect(screen.queryByText(PRIYA.name)).toBeNull();
    });

    it('shows an edit after going back', async () => {
        await launchCustomers([NOURA]);
        await typeIntoField('Search customers', 'dune');
        await screen.findByTestId('search.match');

        await renameCustomer(NOURA.name, 'Noura Haddad');

        expect(await screen.findByRole('button', {name: /Noura Haddad/})).toBeOnTheScreen();
    });
});

describe('the customer form', () => {
    it('stores the fields as people type them in their normal form', async () => {
        const {workspace} = await launchNewCustomerForm();
        await typeIntoField('Phone', '٠٥٠ ٠٠٠ ٠٠٩٩');
        await typeIntoField('Email', ' Dana@Harbi.example ');
        await pressByRole('checkbox', 'Returns');

        await pressButton('Save');

        await screen.findByRole('heading', {name: 'Dana Harbi'});
        expect(await getDocuments(workspace, 'contacts')).toContainEqual(
            expect.objectContaining({phone: '+966500000099', email: 'dana@harbi.example', label_ids: ['returns']}),
        );
    });

    it('explains each invalid field', async () => {
        await launchNewCustomerForm();
        await typeIntoField('Name', ' ');
        await typeIntoField('Phone', '050 12');
        await typeIntoField('Email', 'dana@mail');

        await pressButton('Save');

        expect(await screen.findByText("Enter the customer's name")).toBeOnTheScreen();
        expect(screen.getByText('Enter a valid phone number')).toBeOnTheScreen();
        expect(screen.getByText('Enter an email like name@company.com')).toBeOnTheScreen();
    });

    it('opens the customer who already has the number', async () => {
        await launchNewCustomerForm([NOURA]);
        await typeIntoField('Phone', '0500000001');

        await pressButton('Save');

        expect(await screen.findByRole('heading', {name: NOURA.name})).toBeOnTheScreen();
    });

    it('keeps the typed text when the save fails', async () => {
        const {device} = await launchNewCustomerForm();
        device.setAirplaneMode(true);

        await pressButton('Save');

        expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dana Harbi');
    });

    it.each([
        ['the back button', () => pressButton('Back')],
        ["Android's back key", pressBackKey],
        ['the swipe', swipeBack],
    ])('asks before %s discards typed text', async (_control, goBack) => {
        await launchNewCustomerForm();

        await goBack();

        expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
    });

    it('returns to the list when the changes are discarded', async () => {
        await launchNewCustomerForm();
        await pressButton('Back');

        await pressButton('Discard');

        expect(await screen.findByText(PRIYA.name)).toBeOnTheScreen();
    });
});

describe('a demotion to restricted staff', () => {
    async function demoteOnProfile() {
        const {workspace, device} = await launchCustomers([NOURA]);
        await pressButton(new RegExp(NOURA.name));
        await screen.findByText(NOURA.email);
        await waitFor(() => expect(getStoredText(device)).toContain(NOURA.name));
        jest.spyOn(device.services.media, 'clearCache');
        await updateDocument(workspace, 'agents', workspace.agent.id, {role: 'restricted'});
        await screen.findByText('Your role has no access to customers');
        return device;
    }

    it('removes the customer from every screen at once', async () => {
        await demoteOnProfile();

        expect(screen.queryByText(/Noura/, {includeHiddenElements: true})).toBeNull();
    });

    it('deletes the customer data that the device stored', async () => {
        const device = await demoteOnProfile();

        await device.killApp();

        expect(getStoredText(device)).not.toContain('Noura');
        expect(device.services.media.clearCache).toHaveBeenCalled();
    });
});
