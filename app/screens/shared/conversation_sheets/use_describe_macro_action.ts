import type {MacroAction} from '@domain/macro';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceList} from '@queries/workspace_lists';

/** Returns the function that words one step of a macro. */
export function useDescribeMacroAction(): (action: MacroAction) => string {
    const {translate} = useLocale();
    const labels = useWorkspaceList('labels');
    const teams = useWorkspaceList('teams');
    const deletedName = translate('thread.deletedName');
    return ({type, value}) => {
        switch (type) {
            case 'set_status':
                return translate('conversation.stepSetStatus', {value: translate(`status.${value}`)});
            case 'set_priority':
                return translate('conversation.stepSetPriority', {value: translate(`priority.${value}`)});
            case 'add_label':
                return translate('conversation.stepAddLabel', {
                    value: labels.find(({id}) => id === value)?.title ?? deletedName,
                });
            case 'assign_team':
                return translate('conversation.stepAssignTeam', {
                    value: teams.find(({id}) => id === value)?.name ?? deletedName,
                });
            case 'send_reply':
                return translate('conversation.stepSendReply');
        }
    };
}
