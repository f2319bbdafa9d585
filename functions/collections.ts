import type {
    CollectionReference,
    DocumentData,
    DocumentReference,
    Firestore,
    QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import {getWorkspacePath, type WorkspaceCollections} from '@domain/collections';
import type {Message} from '@domain/message';
import type {Workspace} from '@domain/workspace';

export type WorkspaceDatabase = {firestore: Firestore; workspaceId: string};

/** The only cast of stored data to a type. The rules let no client write an unchecked field. */
export function getTypedData<Data extends DocumentData>(snapshot: QueryDocumentSnapshot): Data {
    return snapshot.data() as Data;
}

export function getTypedCollection<Data extends DocumentData>(
    firestore: Firestore,
    path: string,
): CollectionReference<Data> {
    return firestore.collection(path).withConverter<Data>({
        toFirestore: (data: DocumentData) => data,
        fromFirestore: getTypedData<Data>,
    });
}

export function getWorkspacesCollection(firestore: Firestore): CollectionReference<Workspace> {
    return getTypedCollection(firestore, 'workspaces');
}

export function getWorkspaceReference({firestore, workspaceId}: WorkspaceDatabase): DocumentReference<Workspace> {
    return getWorkspacesCollection(firestore).doc(workspaceId);
}

export function getCollection<Name extends keyof WorkspaceCollections>(
    {firestore, workspaceId}: WorkspaceDatabase,
    name: Name,
): CollectionReference<WorkspaceCollections[Name]> {
    return getTypedCollection(firestore, getWorkspacePath(workspaceId, name));
}

export function getMessagesCollection(
    {firestore, workspaceId}: WorkspaceDatabase,
    conversationId: string,
): CollectionReference<Message> {
    return getTypedCollection(firestore, getWorkspacePath(workspaceId, 'conversations', conversationId, 'messages'));
}
