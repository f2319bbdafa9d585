import {useChangeConversation} from '@actions/use_change_conversation';
import type {Conversation} from '@domain/conversation';

import {LabelOptions} from './label_options';

export function LabelsPage({conversation}: {conversation: Conversation}) {
    const changeConversation = useChangeConversation();

    function toggleLabel(labelId: string): void {
        const type = conversation.label_ids.includes(labelId) ? 'remove_label' : 'add_label';
        changeConversation(conversation, [{type, value: labelId}]);
    }

    return <LabelOptions selectedIds={conversation.label_ids} onToggle={toggleLabel} />;
}
