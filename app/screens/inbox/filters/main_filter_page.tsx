import {StyleSheet, View} from 'react-native';

import {CHANNEL_ICONS} from '@components/model_icons';
import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import {ToggleRow} from '@components/toggle_row';
import {CHANNEL_TYPES} from '@domain/channel';
import {PRIORITIES, STATUSES} from '@domain/conversation';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';
import {canFilterByColleague} from '@queries/inbox/inbox_view';
import {useWorkspaceList} from '@queries/workspace_lists';

import {FilterChips} from './filter_chips';
import type {FilterPageProps} from './filter_page_props';

type Props = FilterPageProps & {onOpenPage: (page: 'label' | 'assignee') => void};

const styles = StyleSheet.create({rows: {marginTop: 12}});

export function MainFilterPage({view, onChangeFilters, onOpenPage}: Props) {
    const locale = useLocale();
    const {translate} = locale;
    const {filters} = view;
    const labels = useWorkspaceList('labels');
    const team = useWorkspaceList('teams').find(({id}) => id === filters.teamId);
    const colleague = useWorkspaceList('agents').find(({id}) => id === filters.colleagueId);
    const labelTitles = labels.filter(({id}) => filters.labelIds.includes(id)).map(({title}) => title);
    const assigneeNames = [canFilterByColleague(view) ? colleague?.name : null, team?.name];
    return (
        <>
            <FilterChips
                title={translate('inbox.status')}
                options={STATUSES.map((value) => ({value, label: translate(`status.${value}`)}))}
                selection={filters.statuses}
                onChange={(statuses) => onChangeFilters({statuses})}
            />
            <FilterChips
                title={translate('inbox.channel')}
                options={CHANNEL_TYPES.map((value) => ({
                    value,
                    label: translate(`channel.${value}`),
                    icon: CHANNEL_ICONS[value],
                }))}
                selection={filters.channels}
                onChange={(channels) => onChangeFilters({channels})}
            />
            <FilterChips
                title={translate('conversation.priority')}
                options={PRIORITIES.map((value) => ({value, label: translate(`priority.${value}`)}))}
                selection={filters.priorities}
                onChange={(priorities) => onChangeFilters({priorities})}
            />
            <View style={styles.rows}>
                <RowGroup>
                    <OptionRow
                        hasChevron
                        icon='tag-outline'
                        label={translate('inbox.label')}
                        value={joinDetails(labelTitles, locale) || translate('inbox.anyLabel')}
                        onPress={() => onOpenPage('label')}
                    />
                    <OptionRow
                        hasChevron
                        icon='account-outline'
                        label={translate('inbox.assignee')}
                        value={joinDetails(assigneeNames, locale) || translate('inbox.anyAssignee')}
                        onPress={() => onOpenPage('assignee')}
                    />
                    <ToggleRow
                        icon='at'
                        label={translate('inbox.mentionsMe')}
                        description={translate('inbox.mentionsMeDescription')}
                        isOn={filters.isMentioningMe}
                        onChange={(isMentioningMe) => onChangeFilters({isMentioningMe})}
                    />
                </RowGroup>
            </View>
        </>
    );
}
