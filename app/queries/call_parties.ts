import {query, where} from 'firebase/firestore';
import {useMemo} from 'react';

import type {Contact} from '@domain/contact';
import {hasCustomerAccess} from '@domain/permissions';
import type {AccountSession} from '@session/account_session';
import {getCollection} from '@session/references';
import {useCurrentAgent, useSession} from '@session/session_context';

import {listenToQuery, type LiveObserver} from './live/live_source';
import {useLiveData} from './live/use_live_data';
import {useWorkspaceList} from './workspace_lists';

/** The customer or colleague who has a number. */
export type CallParty = {name: string; avatarUrl: string | null; isColleague: boolean};

/** Firestore's limit for an `in` filter. */
const MAX_NUMBERS_PER_QUERY = 30;
const MAX_STORED_CONTACTS = 50;
const FULL_NUMBER_PATTERN = /^\+\d{8,15}$/;

function listenToContacts(session: AccountSession, phones: string[], observer: LiveObserver<Contact[]>) {
    const chunkCount = Math.ceil(phones.length / MAX_NUMBERS_PER_QUERY);
    const contactsByChunk = new Map<number, Contact[]>();

    const stopFunctions = Array.from({length: chunkCount}, (_, index) => {
        const chunk = phones.slice(index * MAX_NUMBERS_PER_QUERY, (index + 1) * MAX_NUMBERS_PER_QUERY);
        return listenToQuery(query(getCollection(session, 'contacts'), where('phone', 'in', chunk)), {
            onError: observer.onError,
            onSnapshot: (readContacts, isFromCache) => {
                if (!isFromCache) {
                    contactsByChunk.set(index, readContacts(undefined));
                }
                if (contactsByChunk.size === chunkCount) {
                    observer.onSnapshot(() => [...contactsByChunk.values()].flat(), isFromCache);
                }
            },
        });
    });
    return () => stopFunctions.forEach((stopListening) => stopListening());
}

/** Maps numbers to who has them. Restricted staff get colleagues only. Each `reader` has its own listener. */
export function useCallParties(reader: 'history' | 'keypad' | 'call', numbers: string[]): Map<string, CallParty> {
    const session = useSession();
    const canReadContacts = hasCustomerAccess(useCurrentAgent());
    const agents = useWorkspaceList('agents');
    const phones = [...new Set(numbers)].filter((number) => FULL_NUMBER_PATTERN.test(number));

    const {data: contacts} = useLiveData<Contact[]>(
        canReadContacts && phones.length > 0
            ? {
                  key: ['call_contacts', reader],
                  filterKey: phones.join(),
                  listen: (observer) => listenToContacts(session, phones, observer),
                  selectStoredData: (allContacts) => allContacts.slice(0, MAX_STORED_CONTACTS),
              }
            : null,
    );

    return useMemo(() => {
        const partiesByNumber = new Map<string, CallParty>();
        for (const {phone, name} of contacts ?? []) {
            if (phone) {
                partiesByNumber.set(phone, {name, avatarUrl: null, isColleague: false});
            }
        }
        for (const {extension, name, avatar_url: avatarUrl, is_active: isActive} of agents) {
            if (extension && isActive) {
                partiesByNumber.set(extension, {name, avatarUrl, isColleague: true});
            }
        }
        return partiesByNumber;
    }, [agents, contacts]);
}
