import {StyleSheet, View} from 'react-native';

import {LabelTag} from '@components/label_tag';
import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import {Text} from '@components/text';
import type {Status} from '@domain/conversation';
import type {Label} from '@domain/workspace';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';

import type {ConversationSheetPage, PageProps} from './page_props';
import {StatusTiles} from './status_tiles';
import {useConversationDetails} from './use_conversation_details';
import {useSetStatus} from './use_set_status';

type Props = PageProps & {onOpenPage: (page: ConversationSheetPage) => void; onViewCustomer: () => void};

const MAX_VISIBLE_LABELS = 2;

const styles = StyleSheet.create({labels: {maxWidth: '58%', flexDirection: 'row', alignItems: 'center', gap: 4}});

function LabelSummary({labels}: {labels: Label[]}) {
    const hiddenCount = labels.length - MAX_VISIBLE_LABELS;
    return (
        <View style={styles.labels}>
            {labels.slice(0, MAX_VISIBLE_LABELS).map((label) => (
                <LabelTag key={label.id} label={label} />
            ))}
            {hiddenCount > 0 ? <Text size={13} color='secondaryText' direction='ltr'>{`+${hiddenCount}`}</Text> : null}
        </View>
    );
}

export function MenuPage({conversation, onClose, onOpenPage, onViewCustomer}: Props) {
    const locale = useLocale();
    const {translate} = locale;
    const {assigneeName, team, labels} = useConversationDetails(conversation);
    const setStatus = useSetStatus(conversation);

    function selectStatus(status: Status): void {
        if (status === 'snoozed') {
            onOpenPage('snooze');
        } else {
            setStatus(status);
            onClose();
        }
    }

    return (
        <>
            <StatusTiles selectedStatus={conversation.status} onSelect={selectStatus} />
            <RowGroup>
                <OptionRow
                    hasChevron
                    icon='account-outline'
                    label={translate('conversation.assign')}
                    value={joinDetails([assigneeName, team?.name], locale) || translate('inbox.unassigned')}
                    onPress={() => onOpenPage('assign')}
                />
                <OptionRow
                    hasChevron
                    icon='flag-outline'
                    label={translate('conversation.priority')}
                    value={translate(`priority.${conversation.priority}`)}
                    onPress={() => onOpenPage('priority')}
                />
                <OptionRow
                    hasChevron
                    icon='tag-outline'
                    label={translate('conversation.labels')}
                    trailing={<LabelSummary labels={labels} />}
                    onPress={() => onOpenPage('labels')}
                />
                <OptionRow
                    hasChevron
                    icon='lightning-bolt-outline'
                    label={translate('conversation.runMacro')}
                    onPress={() => onOpenPage('macros')}
                />
                <OptionRow
                    hasChevron
                    icon='card-account-details-outline'
                    label={translate('conversation.viewCustomer')}
                    onPress={() => {
                        onClose();
                        onViewCustomer();
                    }}
                />
            </RowGroup>
        </>
    );
}
