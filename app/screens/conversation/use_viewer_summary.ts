import {getFirstName} from '@domain/person_name';
import {useLocale} from '@i18n/locale_context';
import {useOtherViewers} from '@queries/conversation_viewers';
import {useWorkspaceList} from '@queries/workspace_lists';

/** Says who else has the conversation open; a colleague who is typing comes first. Null when nobody has. */
export function useViewerSummary(conversationId: string): string | null {
    const {translate} = useLocale();
    const viewers = useOtherViewers(conversationId);
    // In the order of the staff list, because each heartbeat reorders the markers.
    const colleagues = useWorkspaceList('agents').filter((agent) => viewers.some(({id}) => id === agent.id));
    const typingColleague = colleagues.find((agent) => viewers.some(({id, is_typing}) => is_typing && id === agent.id));
    if (typingColleague) {
        return translate('conversation.typing', {name: getFirstName(typingColleague.name)});
    }
    const [firstColleague, ...otherColleagues] = colleagues;
    if (!firstColleague) {
        return null;
    }
    const name = getFirstName(firstColleague.name);
    return otherColleagues.length === 0
        ? translate('conversation.viewing', {name})
        : translate('conversation.viewingWithOthers', {name, count: otherColleagues.length});
}
