import type {Firestore} from 'firebase-admin/firestore';

import type {Workspace} from '@domain/workspace';
import {normalizeWorkspaceAddress} from '@domain/workspace_address';

import {getWorkspacesCollection} from '../collections';

export function getBaseUrl(address: string): string {
    return `https://${address}`;
}

/** `typedAddress` may be in any form that sign-in accepts. */
export async function findWorkspace(firestore: Firestore, typedAddress: string): Promise<Workspace | undefined> {
    const address = normalizeWorkspaceAddress(typedAddress);
    if (address === null) {
        return undefined;
    }
    const {docs} = await getWorkspacesCollection(firestore).where('base_url', '==', getBaseUrl(address)).limit(1).get();
    return docs[0]?.data();
}
