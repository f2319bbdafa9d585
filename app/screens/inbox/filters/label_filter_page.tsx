import {ColorDot} from '@components/color_dot';
import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceList} from '@queries/workspace_lists';
import {sortByName} from '@utils/sort_by_name';

import {toggleValue} from './active_filters';
import type {FilterPageProps} from './filter_page_props';

export function LabelFilterPage({view: {filters}, onChangeFilters}: FilterPageProps) {
    const {translate} = useLocale();
    const labels = sortByName(useWorkspaceList('labels'), ({title}) => title);
    if (labels.length === 0) {
        return (
            <OptionRow
                icon='tag-outline'
                label={translate('inbox.noLabels')}
                description={translate('inbox.noLabelsDescription')}
            />
        );
    }
    return (
        <RowGroup>
            {labels.map(({id, title, color}) => (
                <OptionRow
                    key={id}
                    label={title}
                    leading={<ColorDot color={color} size={12} />}
                    selectionRole='checkbox'
                    isSelected={filters.labelIds.includes(id)}
                    onPress={() => onChangeFilters({labelIds: toggleValue(filters.labelIds, id)})}
                />
            ))}
        </RowGroup>
    );
}
