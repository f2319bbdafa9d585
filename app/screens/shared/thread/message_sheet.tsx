import {View} from 'react-native';

import {MESSAGE_ACTIONS} from '@components/message_list/message_actions';
import {Paragraph} from '@components/message_list/paragraph';
import {
    getMessageActions,
    getMessageStatus,
    type MessageAction,
    type ThreadCapabilities,
    type ThreadMessage,
} from '@components/message_list/thread_message';
import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import {Sheet} from '@components/sheet';
import {Text} from '@components/text';
import {buildMessagePreview} from '@domain/message';
import {joinDetails} from '@i18n/format_details';
import {formatMessagePreview} from '@i18n/format_preview';
import {formatDateAndTime} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import {GUTTER, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

type Props = {
    isOpen: boolean;
    message: ThreadMessage;
    capabilities: ThreadCapabilities;
    onAction: (action: MessageAction, message: ThreadMessage) => void;
    onClose: () => void;
};

const useStyles = createStylesHook(({colors}) => ({
    preview: {
        gap: 2,
        marginHorizontal: GUTTER,
        marginBottom: 8,
        padding: 12,
        borderRadius: RADII.card,
        backgroundColor: colors.fill,
    },
}));

export function MessageSheet({isOpen, message, capabilities, onAction, onClose}: Props) {
    const styles = useStyles();
    const locale = useLocale();
    const {translate} = locale;
    const status = getMessageStatus(message);
    const preview = buildMessagePreview({...message, sequence: message.sequence ?? 0});
    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={translate(message.kind === 'note' ? 'thread.noteOptions' : 'thread.messageOptions')}
        >
            <View style={styles.preview}>
                <Paragraph text={formatMessagePreview(preview, locale)} size={15} color='title' numberOfLines={3} />
                <Text size={12} color='secondaryText'>
                    {joinDetails(
                        [formatDateAndTime(message.created_at, locale), status && translate(`thread.${status}`)],
                        locale,
                    )}
                </Text>
            </View>
            <RowGroup>
                {getMessageActions(message, capabilities).map((action) => (
                    <OptionRow
                        key={action}
                        icon={MESSAGE_ACTIONS[action].icon}
                        label={translate(MESSAGE_ACTIONS[action].labelKey)}
                        isDestructive={action === 'delete'}
                        onPress={() => {
                            onClose();
                            onAction(action, message);
                        }}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
}
