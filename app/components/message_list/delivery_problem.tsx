import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Locale} from '@i18n/locale';
import {useLocale} from '@i18n/locale_context';
import {MIN_TOUCH_TARGET} from '@theme/dimensions';

import {Icon} from '../icon';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {DiscardSheet} from './discard_sheet';
import {MESSAGE_ACTIONS} from './message_actions';
import {useMessageContext} from './message_context';
import {getMessageActions, type ThreadMessage} from './thread_message';

const styles = StyleSheet.create({
    problem: {
        alignSelf: 'stretch',
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: 10,
    },
    // Leaves room for one short action. Wider actions wrap below it.
    reason: {maxWidth: '78%', flexDirection: 'row', gap: 5, paddingTop: 4},
    icon: {paddingTop: 2},
    reasonText: {flexShrink: 1},
    actions: {flexDirection: 'row', gap: 8, marginTop: -4, marginBottom: -8},
    action: {minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
});

function describeProblem({delivery, failure_code: code, failureParams}: ThreadMessage, {translate}: Locale): string {
    if (delivery === 'unconfirmed') {
        return translate('thread.unconfirmed');
    }
    // The channel's own refusal does not name its limit.
    if (code === 'attachment_too_large' && failureParams?.limit === undefined) {
        return translate('thread.tooLargeForChannel');
    }
    return translate(`errors.${code ?? 'unknown'}`, failureParams);
}

/** Why a message did not arrive, and what the agent can do about it. */
export function DeliveryProblem({message}: {message: ThreadMessage}) {
    const locale = useLocale();
    const {translate} = locale;
    const {capabilities, onAction} = useMessageContext();
    const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
    const isUnconfirmed = message.delivery === 'unconfirmed';
    const color = isUnconfirmed ? 'noteText' : 'error';
    const actions = getMessageActions(message, capabilities).filter((action) => action !== 'copy');
    return (
        <>
            <View style={styles.problem}>
                <View style={styles.reason}>
                    <View style={styles.icon}>
                        <Icon name={isUnconfirmed ? 'help-circle' : 'alert-circle'} size={15} color={color} />
                    </View>
                    <Text size={13} weight='medium' color={color} style={styles.reasonText}>
                        {describeProblem(message, locale)}
                    </Text>
                </View>
                <View style={styles.actions}>
                    {actions.map((action) => (
                        <Touchable
                            key={action}
                            onPress={() =>
                                action === 'delete' ? setIsConfirmingDelete(true) : onAction(action, message)
                            }
                            style={styles.action}
                        >
                            <Text size={13} weight='semibold' color={action === 'delete' ? 'secondaryText' : 'link'}>
                                {translate(MESSAGE_ACTIONS[action].labelKey)}
                            </Text>
                        </Touchable>
                    ))}
                </View>
            </View>
            {isUnconfirmed ? (
                <Text size={12} color='secondaryText' align='end'>
                    {translate('thread.unconfirmedExplanation')}
                </Text>
            ) : null}
            <DiscardSheet
                isOpen={isConfirmingDelete}
                onClose={() => setIsConfirmingDelete(false)}
                onConfirm={() => onAction('delete', message)}
            />
        </>
    );
}
