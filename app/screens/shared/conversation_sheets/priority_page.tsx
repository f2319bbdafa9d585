import {useChangeConversation} from '@actions/use_change_conversation';
import {Icon} from '@components/icon';
import {PRIORITY_COLORS} from '@components/model_icons';
import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import {PRIORITIES} from '@domain/conversation';
import {useLocale} from '@i18n/locale_context';

import type {PageProps} from './page_props';

export function PriorityPage({conversation, onClose}: PageProps) {
    const {translate} = useLocale();
    const changeConversation = useChangeConversation();
    return (
        <RowGroup>
            {PRIORITIES.map((priority) => (
                <OptionRow
                    key={priority}
                    leading={
                        <Icon
                            name={priority === 'none' ? 'flag-off-outline' : 'flag'}
                            size={22}
                            color={PRIORITY_COLORS[priority]}
                        />
                    }
                    label={translate(`priority.${priority}`)}
                    isSelected={priority === conversation.priority}
                    onPress={() => {
                        changeConversation(conversation, [{type: 'set_priority', value: priority}]);
                        onClose();
                    }}
                />
            ))}
        </RowGroup>
    );
}
