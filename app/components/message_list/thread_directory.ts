import type {CountryCode} from 'libphonenumber-js/min';

import type {Message} from '@domain/message';
import type {Locale} from '@i18n/locale';

export type Participant = {name: string; imageUrl: string | null};

/** What turns the ids in messages into names. */
export type ThreadDirectory = {
    currentAgentId: string;
    contact: Participant;
    /** The author of a reply that was sent from the channel's own tools. */
    workspaceName: string;
    defaultRegion: CountryCode;
    agentsById: Record<string, Participant>;
    teamNamesById: Record<string, string>;
    labelTitlesById: Record<string, string>;
};

export function getAgent(agentId: string, directory: ThreadDirectory, {translate}: Locale): Participant {
    return directory.agentsById[agentId] ?? {name: translate('thread.formerColleague'), imageUrl: null};
}

export function getAuthor(
    {sender_type: senderType, sender_id: senderId}: Pick<Message, 'sender_type' | 'sender_id'>,
    directory: ThreadDirectory,
    locale: Locale,
): Participant {
    if (senderType === 'contact') {
        return directory.contact;
    }
    return senderId === null ? {name: directory.workspaceName, imageUrl: null} : getAgent(senderId, directory, locale);
}
