import {ColorDot} from '@components/color_dot';
import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import type {Label} from '@domain/workspace';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceListState} from '@queries/workspace_lists';

import {EmptyListHint} from './page_hint';
import {SearchableOptions} from './searchable_options';

type Props = {selectedIds: string[]; onToggle: (labelId: string) => void};

/** A checkbox for each of the workspace's labels. */
export function LabelOptions({selectedIds, onToggle}: Props) {
    const {translate} = useLocale();
    const labels = useWorkspaceListState('labels');

    if (!labels.data?.length) {
        return <EmptyListHint list={labels} emptyText={translate('conversation.noLabels')} />;
    }

    function renderLabel({id, title, color}: Label) {
        return (
            <OptionRow
                key={id}
                leading={<ColorDot color={color} size={12} />}
                label={title}
                selectionRole='checkbox'
                isSelected={selectedIds.includes(id)}
                onPress={() => onToggle(id)}
            />
        );
    }

    return (
        <SearchableOptions
            options={labels.data}
            getName={({title}) => title}
            placeholder={translate('conversation.searchLabels')}
            renderOptions={(matches) => <RowGroup>{matches.map(renderLabel)}</RowGroup>}
        />
    );
}
