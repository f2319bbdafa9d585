import {View} from 'react-native';

import {useRunMacro} from '@actions/use_run_macro';
import {Button} from '@components/button';
import {InlineError} from '@components/inline_error';
import {Paragraph} from '@components/message_list/paragraph';
import {Text} from '@components/text';
import type {Agent} from '@domain/agent';
import type {Conversation} from '@domain/conversation';
import type {Macro} from '@domain/macro';
import {canRunMacro} from '@domain/permissions';
import {getReplyWindowRemainingMs} from '@domain/reply_window';
import {fillVariables} from '@domain/saved_reply_variables';
import {useLocale} from '@i18n/locale_context';
import {useCurrentAgent} from '@session/session_context';
import {GUTTER, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {useCurrentTime} from '@utils/use_current_time';

import type {PageProps} from './page_props';
import {useDescribeMacroAction} from './use_describe_macro_action';

const STEP_NUMBER_SIZE = 24;

const useStyles = createStylesHook(({colors}) => ({
    page: {gap: 16, paddingHorizontal: GUTTER, paddingTop: 4},
    step: {flexDirection: 'row', alignItems: 'flex-start', gap: 12},
    stepNumber: {
        minWidth: STEP_NUMBER_SIZE,
        minHeight: STEP_NUMBER_SIZE,
        justifyContent: 'center',
        borderRadius: STEP_NUMBER_SIZE / 2,
        backgroundColor: colors.primaryTint,
    },
    stepBody: {flex: 1, alignItems: 'flex-start', gap: 6},
    reply: {
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: RADII.card,
        backgroundColor: colors.outgoingBubble,
    },
}));

function getRefusalKey(macro: Macro, agent: Agent, conversation: Conversation, now: number) {
    if (!canRunMacro(agent, macro)) {
        return 'conversation.macroNeedsSupervisor';
    }
    const sendsReply = macro.actions.some(({type}) => type === 'send_reply');
    return sendsReply && getReplyWindowRemainingMs(conversation, now) === 0 ? 'errors.reply_window_closed' : null;
}

/** Shows every step, with each reply as the customer will read it, before anything runs. */
export function MacroPage({conversation, macro, onClose}: PageProps & {macro: Macro}) {
    const styles = useStyles();
    const {translate} = useLocale();
    const currentAgent = useCurrentAgent();
    const describeAction = useDescribeMacroAction();
    const runMacro = useRunMacro();
    const refusalKey = getRefusalKey(macro, currentAgent, conversation, useCurrentTime());
    const names = {contactName: conversation.contact_name, agentName: currentAgent.name};
    return (
        <View style={styles.page}>
            {macro.actions.map((action, index) => (
                <View key={index} accessible style={styles.step}>
                    <View style={styles.stepNumber}>
                        <Text size={13} weight='semibold' color='link' align='center'>
                            {index + 1}
                        </Text>
                    </View>
                    <View style={styles.stepBody}>
                        <Text color='title'>{describeAction(action)}</Text>
                        {action.type === 'send_reply' ? (
                            <View style={styles.reply}>
                                <Paragraph text={fillVariables(action.value, names)} size={15} color='title' />
                            </View>
                        ) : null}
                    </View>
                </View>
            ))}
            {refusalKey ? <InlineError message={translate(refusalKey)} /> : null}
            <Button
                icon='lightning-bolt'
                label={translate('conversation.confirmMacro')}
                isDisabled={refusalKey !== null}
                onPress={() => {
                    runMacro({conversation, macro});
                    onClose();
                }}
            />
        </View>
    );
}
