import {replaceEqualDeep} from '@tanstack/react-query';
import {onSnapshot, type DocumentReference, type FirestoreError, type Query} from 'firebase/firestore';

export type LiveObserver<Data> = {
    /** `readData` gets what the cache holds, so that it can keep the identity of whatever has not changed. */
    onSnapshot: (readData: (cachedData: Data | undefined) => Data, isFromCache: boolean) => void;
    onError: (error: FirestoreError) => void;
};

/** Starts a Firestore listener, and returns the function that stops it. */
export type Listen<Data> = (observer: LiveObserver<Data>) => () => void;

// Without metadata changes, a listener would not report going offline or catching up.
const LISTEN_OPTIONS = {includeMetadataChanges: true};

/** The data is null when the document does not exist. */
export function listenToDocument<Data>(reference: DocumentReference<Data>, observer: LiveObserver<Data | null>) {
    return onSnapshot(reference, LISTEN_OPTIONS, {
        next: (snapshot) =>
            observer.onSnapshot(
                (cachedData) => replaceEqualDeep(cachedData, snapshot.data() ?? null),
                snapshot.metadata.fromCache,
            ),
        error: observer.onError,
    });
}

function reuseEqualItems<Item extends {id: string}>(cachedItems: Item[], items: Item[]): Item[] {
    const cachedItemsById = new Map(cachedItems.map((item) => [item.id, item]));
    return items.map((item) => replaceEqualDeep(cachedItemsById.get(item.id), item));
}

/** Applies `docChanges()`, so a snapshot decodes only the documents that changed. */
export function listenToQuery<Item extends {id: string}>(query: Query<Item>, observer: LiveObserver<Item[]>) {
    let items: Item[] = [];
    let hasBeenRead = false;

    function readItems(cachedItems: Item[] | undefined): Item[] {
        if (!hasBeenRead && cachedItems) {
            items = reuseEqualItems(cachedItems, items);
        }
        hasBeenRead = true;
        return items;
    }

    return onSnapshot(query, LISTEN_OPTIONS, {
        next: (snapshot) => {
            const changes = snapshot.docChanges();
            if (changes.length > 0) {
                items = items.slice();
            }
            for (const {oldIndex, newIndex, doc} of changes) {
                if (oldIndex >= 0) {
                    items.splice(oldIndex, 1);
                }
                if (newIndex >= 0) {
                    items.splice(newIndex, 0, doc.data());
                }
            }
            observer.onSnapshot(readItems, snapshot.metadata.fromCache);
        },
        error: observer.onError,
    });
}
