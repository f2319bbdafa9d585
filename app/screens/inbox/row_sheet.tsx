import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import type {AppNavigation} from '@app/routes';
import {useConversation} from '@queries/conversation';
import {ConversationSheet} from '@screens/shared/conversation_sheets/conversation_sheet';

import type {RowSheetState} from './use_row_actions';

type Props = RowSheetState & {
    onClose: () => void;
    /** Must unmount this component. Otherwise the sheet would open again if access returned. */
    onUnavailable: () => void;
};

/** Reads the conversation itself, because a change made in the sheet can take its row out of the list. */
export function RowSheet({conversationId, page, onClose, onUnavailable}: Props) {
    const navigation = useNavigation<AppNavigation>();
    const {data: conversation, isUnavailable} = useConversation(conversationId);
    useEffect(() => {
        if (isUnavailable) {
            onUnavailable();
        }
    }, [isUnavailable, onUnavailable]);

    return (
        <ConversationSheet
            conversation={conversation ?? null}
            page={page}
            onClose={onClose}
            onViewCustomer={({contact_id: contactId}) => navigation.navigate('Customer', {contactId})}
        />
    );
}
