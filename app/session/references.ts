import {
    collection,
    doc,
    type CollectionReference,
    type DocumentData,
    type DocumentReference,
    type Firestore,
} from 'firebase/firestore';

import {getWorkspacePath, type WorkspaceCollections} from '@domain/collections';
import type {ConversationViewer} from '@domain/conversation';
import type {MemberReadMarker} from '@domain/member_chat';
import type {Message} from '@domain/message';
import type {Workspace} from '@domain/workspace';

type WorkspaceDatabase = {firestore: Firestore; workspaceId: string};

type Subcollections = {messages: Message; viewers: ConversationViewer; readMarkers: MemberReadMarker};

const PARENT_COLLECTIONS = {messages: 'conversations', viewers: 'conversations', readMarkers: 'agents'};

/** The one place where data from Firestore is given a type. */
function getTypedCollection<Data extends DocumentData>(firestore: Firestore, path: string) {
    return collection(firestore, path) as CollectionReference<Data>;
}

export function getWorkspaceReference({firestore, workspaceId}: WorkspaceDatabase): DocumentReference<Workspace> {
    return doc(getTypedCollection<Workspace>(firestore, 'workspaces'), workspaceId);
}

export function getCollection<Name extends keyof WorkspaceCollections>(
    {firestore, workspaceId}: WorkspaceDatabase,
    name: Name,
): CollectionReference<WorkspaceCollections[Name]> {
    return getTypedCollection(firestore, getWorkspacePath(workspaceId, name));
}

export function getSubcollection<Name extends keyof Subcollections>(
    {firestore, workspaceId}: WorkspaceDatabase,
    name: Name,
    parentId: string,
): CollectionReference<Subcollections[Name]> {
    return getTypedCollection(firestore, getWorkspacePath(workspaceId, PARENT_COLLECTIONS[name], parentId, name));
}
