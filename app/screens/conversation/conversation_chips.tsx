import {ScrollView, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

import {Avatar} from '@components/avatar';
import {Chip} from '@components/chip';
import {ColorDot} from '@components/color_dot';
import {Icon} from '@components/icon';
import {getCompaction} from '@components/keyboard/bottom_bar_geometry';
import {useKeyboardHeight} from '@components/keyboard/keyboard_height';
import {PRIORITY_COLORS, STATUS_COLORS} from '@components/model_icons';
import type {Conversation} from '@domain/conversation';
import {getFirstName} from '@domain/person_name';
import {formatWakeTime} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import type {ConversationSheetPage} from '@screens/shared/conversation_sheets/conversation_sheet';
import {useConversationDetails} from '@screens/shared/conversation_sheets/use_conversation_details';
import {GUTTER, MIN_TOUCH_TARGET} from '@theme/dimensions';
import {useTheme} from '@theme/theme_context';
import {useCurrentTime} from '@utils/use_current_time';

type Props = {conversation: Conversation; onOpenPage: (page: ConversationSheetPage) => void};

/** The strip is one touch target high, and overlaps the header's empty margin. */
const HEADER_OVERLAP = 4;
export const CHIP_STRIP_HEIGHT = MIN_TOUCH_TARGET - HEADER_OVERLAP;

const SHORT_SCREEN_MAX_HEIGHT = 740;

const styles = StyleSheet.create({
    strip: {marginTop: -HEADER_OVERLAP, overflow: 'hidden'},
    chips: {height: MIN_TOUCH_TARGET, alignItems: 'center', gap: 6, paddingHorizontal: GUTTER},
});

function StatusChip({conversation: {status, snoozed_until: wakeTime}, onOpenPage}: Props) {
    const locale = useLocale();
    const {colors} = useTheme();
    const now = useCurrentTime();
    const label =
        wakeTime === null
            ? locale.translate(`status.${status}`)
            : locale.translate('conversation.snoozedChip', {time: formatWakeTime(wakeTime, now, locale)});
    return (
        <Chip
            isSmall
            leading={
                status === 'snoozed' ? (
                    <Icon name='alarm-snooze' size={15} color={STATUS_COLORS[status]} />
                ) : (
                    <ColorDot color={colors[STATUS_COLORS[status]]} />
                )
            }
            label={label}
            accessibilityLabel={locale.translate('conversation.statusChip', {value: label})}
            onPress={() => onOpenPage('menu')}
        />
    );
}

function PriorityChip({conversation: {priority}, onOpenPage}: Props) {
    const {translate} = useLocale();
    const label = translate(`priority.${priority}`);
    return (
        <Chip
            isSmall
            leading={<Icon name='flag' size={15} color={PRIORITY_COLORS[priority]} />}
            label={label}
            accessibilityLabel={translate('conversation.priorityChip', {value: label})}
            onPress={() => onOpenPage('priority')}
        />
    );
}

function AssigneeChip({conversation, onOpenPage}: Props) {
    const {translate} = useLocale();
    const {assignee, assigneeName, team} = useConversationDetails(conversation);
    const fullName = assigneeName ?? team?.name ?? translate('inbox.unassigned');
    if (conversation.assignee_agent_id !== null && !assignee) {
        return null;
    }
    return (
        <Chip
            isSmall
            leading={
                assignee ? (
                    <Avatar name={assignee.name} imageUrl={assignee.avatar_url} size={20} />
                ) : (
                    <Icon name={team ? 'account-group-outline' : 'account-plus-outline'} size={16} />
                )
            }
            label={assignee ? getFirstName(fullName) : fullName}
            accessibilityLabel={translate('conversation.assigneeChip', {value: fullName})}
            onPress={() => onOpenPage('assign')}
        />
    );
}

function LabelChips({conversation, onOpenPage}: Props) {
    const {translate} = useLocale();
    const [firstLabel, ...otherLabels] = useConversationDetails(conversation).labels;
    const openLabels = () => onOpenPage('labels');
    if (!firstLabel) {
        return null;
    }
    return (
        <>
            <Chip
                isSmall
                leading={<ColorDot color={firstLabel.color} />}
                label={firstLabel.title}
                accessibilityLabel={translate('conversation.labelChip', {value: firstLabel.title})}
                onPress={openLabels}
            />
            {otherLabels.length > 0 ? (
                <Chip
                    isSmall
                    label={`+${otherLabels.length}`}
                    accessibilityLabel={translate('conversation.allLabels')}
                    onPress={openLabels}
                />
            ) : null}
        </>
    );
}

/** On a short screen the strip collapses as the keyboard opens. That runs on the UI thread and renders nothing. */
export function ConversationChips(props: Props) {
    const keyboardHeight = useKeyboardHeight();
    const isShortScreen = useSafeAreaFrame().height <= SHORT_SCREEN_MAX_HEIGHT;
    const collapseStyle = useAnimatedStyle(() => {
        const visibleFraction = isShortScreen ? 1 - getCompaction(keyboardHeight.get()) : 1;
        return {height: HEADER_OVERLAP + CHIP_STRIP_HEIGHT * visibleFraction, opacity: visibleFraction};
    });
    return (
        <Animated.View testID='conversation.chips' style={[styles.strip, collapseStyle]}>
            <ScrollView
                horizontal
                keyboardShouldPersistTaps='handled'
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.chips}
            >
                <StatusChip {...props} />
                {props.conversation.priority === 'none' ? null : <PriorityChip {...props} />}
                <AssigneeChip {...props} />
                <LabelChips {...props} />
            </ScrollView>
        </Animated.View>
    );
}
