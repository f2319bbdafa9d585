import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {getCollection} from '@functions/collections';
import {indexContact} from '@functions/search/search_index';

import {buildContact} from '../factories/documents';
import {createWorkspace} from '../factories/workspace';
import {launchSignedIn, openTab} from './user_actions';

const LIST_HEIGHT = 700;

/** Creates contacts that are both listed and searchable. */
export async function createContacts(workspace, overridesList) {
    const batch = workspace.firestore.batch();
    const contacts = overridesList.map(buildContact);
    for (const contact of contacts) {
        batch.set(getCollection(workspace, 'contacts').doc(contact.id), contact);
        indexContact(batch, workspace, contact);
    }
    await batch.commit();
    return contacts;
}

/** Signs in as the agent of a new workspace with these contacts, and opens the Customers tab. */
export async function launchCustomers(overridesList = []) {
    const workspace = await createWorkspace();
    const contacts = await createContacts(workspace, overridesList);
    const device = await launchSignedIn(workspace, workspace.agent);
    await openTab('Customers');
    return {workspace, contacts, device};
}

/** Scrolls the list at `testID` down a screen at a time, from the top again after `rowCount` rows, until `text` shows. */
export function scrollToText(testID, text, rowCount) {
    const contentHeight = rowCount * 72;
    let offset = 0;
    return waitFor(() => {
        offset = (offset + LIST_HEIGHT) % contentHeight;
        fireEvent.scroll(screen.getByTestId(testID), {
            nativeEvent: {
                contentOffset: {x: 0, y: offset},
                contentSize: {width: 390, height: contentHeight},
                layoutMeasurement: {width: 390, height: LIST_HEIGHT},
            },
        });
        return screen.getByText(text);
    });
}
