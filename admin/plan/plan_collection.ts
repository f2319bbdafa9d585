import {randomUUID} from 'node:crypto';

import type {CollectionReference} from 'firebase-admin/firestore';

import {getNaturalKey} from '../definition/natural_key';
import type {IdsByName} from './plan_context';
import {planDeletion, planUpsert, type Write} from './writes';

type CollectionOptions<Data, Entry> = {
    noun: string;
    collection: CollectionReference<Data>;
    storedDocuments: Data[];
    entries: Entry[];
    buildDocument: (entry: Entry, id: string) => Data;
    getName: (document: Data) => string;
    isSameEntry: (document: Data, entry: Entry) => boolean;
    getPreviousName?: (entry: Entry) => string | undefined;
    /** A document that conversations refer to must be kept when the file no longer lists it. */
    whenUnlisted: 'keep' | 'delete';
};

export type CollectionPlan = {ids: IdsByName; writes: Write[]; warnings: string[]};

export function isSameName(storedName: string, name: string | undefined): boolean {
    return name !== undefined && getNaturalKey(storedName) === getNaturalKey(name);
}

export function planCollection<Data extends {id: string}, Entry>(
    options: CollectionOptions<Data, Entry>,
): CollectionPlan {
    const {noun, collection, storedDocuments, entries, buildDocument, getName, isSameEntry, getPreviousName} = options;
    const getSubject = (document: Data) => `${noun} "${getName(document)}"`;

    const pairs = entries.map((entry) => {
        const storedDocument =
            storedDocuments.find((document) => isSameEntry(document, entry)) ??
            storedDocuments.find((document) => isSameName(getName(document), getPreviousName?.(entry)));
        return {storedDocument, document: buildDocument(entry, storedDocument?.id ?? randomUUID())};
    });
    const ids = Object.fromEntries(pairs.map(({document}) => [getName(document), document.id]));
    const upserts = pairs.flatMap(({storedDocument, document}) =>
        planUpsert(getSubject(document), collection.doc(document.id), storedDocument, document),
    );

    const unlistedDocuments = storedDocuments.filter(({id}) => !pairs.some(({document}) => document.id === id));
    if (options.whenUnlisted === 'keep') {
        const warnings = unlistedDocuments.map(
            (document) => `${getSubject(document)} is not in the file and is kept, because conversations may use it`,
        );
        return {ids, writes: upserts, warnings};
    }
    const deletions = unlistedDocuments.map((document) =>
        planDeletion(getSubject(document), collection.doc(document.id)),
    );
    return {ids, writes: [...upserts, ...deletions], warnings: []};
}
