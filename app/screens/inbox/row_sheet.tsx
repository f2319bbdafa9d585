import {useNavigation} from '@react-navigation/native';

import type {AppNavigation} from '@app/routes';
import {useConversation} from '@queries/conversation';
import {ConversationSheet} from '@screens/shared/conversation_sheets/conversation_sheet';

import type {RowSheetState} from './use_row_actions';

/** Reads the conversation itself, because a change made in the sheet can take its row out of the list. */
export function RowSheet({conversationId, page, onClose}: RowSheetState & {onClose: () => void}) {
    const navigation = useNavigation<AppNavigation>();
    return (
        <ConversationSheet
            conversation={useConversation(conversationId).data ?? null}
            page={page}
            onClose={onClose}
            onViewCustomer={({contact_id: contactId}) => navigation.navigate('Customer', {contactId})}
        />
    );
}
