import {useChangeConversation} from '@actions/use_change_conversation';
import {ColorDot} from '@components/color_dot';
import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import type {Conversation} from '@domain/conversation';
import type {Label} from '@domain/workspace';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceListState} from '@queries/workspace_lists';

import {EmptyListHint} from './page_hint';
import {SearchableOptions} from './searchable_options';

export function LabelsPage({conversation}: {conversation: Conversation}) {
    const {translate} = useLocale();
    const changeConversation = useChangeConversation();
    const labels = useWorkspaceListState('labels');

    if (!labels.data?.length) {
        return <EmptyListHint list={labels} emptyText={translate('conversation.noLabels')} />;
    }

    function renderLabel({id, title, color}: Label) {
        const isSelected = conversation.label_ids.includes(id);
        return (
            <OptionRow
                key={id}
                leading={<ColorDot color={color} size={12} />}
                label={title}
                selectionRole='checkbox'
                isSelected={isSelected}
                onPress={() =>
                    changeConversation(conversation, [{type: isSelected ? 'remove_label' : 'add_label', value: id}])
                }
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
