import {memo} from 'react';
import type {AccessibilityActionEvent} from 'react-native';

import {Divider} from '@components/divider';
import {Touchable} from '@components/touchable';
import type {Agent} from '@domain/agent';
import type {Conversation} from '@domain/conversation';
import {useLocale} from '@i18n/locale_context';

import {getSwipeActions, ROW_ACTION_LABEL_KEYS, type RowAction} from './row_actions';
import {ROW_TEXT_INSET, RowBody} from './row_body';
import {buildRowContent, formatRowLabel, type RowSources} from './row_content';
import {SwipeableRow} from './swipeable_row';

type Props = RowSources & {
    currentAgent: Agent;
    isSwiped: boolean;
    onSwipedRowChange: (conversationId: string | null) => void;
    onAction: (action: RowAction, conversation: Conversation) => void;
};

export const ConversationRow = memo(function ConversationRow(props: Props) {
    const {conversation, currentAgent, isSwiped, onSwipedRowChange, onAction} = props;
    const locale = useLocale();
    const content = buildRowContent(props, locale);
    const swipeActions = getSwipeActions(conversation, currentAgent);
    const screenReaderActions = [...swipeActions.end, ...swipeActions.start, 'menu' as const];

    function handleAccessibilityAction({nativeEvent}: AccessibilityActionEvent): void {
        const action = screenReaderActions.find((name) => name === nativeEvent.actionName);
        if (action) {
            onAction(action, conversation);
        }
    }

    return (
        <>
            <SwipeableRow
                rowId={conversation.id}
                actions={swipeActions}
                isSwiped={isSwiped}
                onSwipedRowChange={onSwipedRowChange}
                onAction={(action) => onAction(action, conversation)}
            >
                <Touchable
                    testID='inbox.row'
                    feedback='highlight'
                    aria-label={formatRowLabel(conversation, content, locale)}
                    accessibilityActions={screenReaderActions.map((name) => ({
                        name,
                        label: locale.translate(ROW_ACTION_LABEL_KEYS[name]),
                    }))}
                    onAccessibilityAction={handleAccessibilityAction}
                    onPress={isSwiped ? undefined : () => onAction('open', conversation)}
                    onLongPress={isSwiped ? undefined : () => onAction('menu', conversation)}
                >
                    <RowBody conversation={conversation} content={content} />
                </Touchable>
            </SwipeableRow>
            <Divider inset={ROW_TEXT_INSET} />
        </>
    );
});
