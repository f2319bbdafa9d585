import {ColorDot} from '@components/color_dot';
import {OptionRow} from '@components/option_row';
import {useWorkspaceList} from '@queries/workspace_lists';

import {toggleValue} from './active_filters';
import type {FilterPageProps} from './filter_page_props';

export function LabelFilterPage({view: {filters}, onChangeFilters}: FilterPageProps) {
    const labels = [...useWorkspaceList('labels')].sort((first, second) => first.title.localeCompare(second.title));
    return labels.map(({id, title, color}) => (
        <OptionRow
            key={id}
            label={title}
            leading={<ColorDot color={color} />}
            selectionRole='checkbox'
            isSelected={filters.labelIds.includes(id)}
            onPress={() => onChangeFilters({labelIds: toggleValue(filters.labelIds, id)})}
        />
    ));
}
