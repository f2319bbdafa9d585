import {QuotePreview} from '@components/composer/quote_preview';
import type {MessagePreview} from '@domain/message';
import {useLocale} from '@i18n/locale_context';
import {useWorkspaceList} from '@queries/workspace_lists';
import {useSession} from '@session/session_context';

type Props = {quote: MessagePreview; contactName: string; onRemove: () => void};

export function DraftQuote({quote, contactName, onRemove}: Props) {
    const {translate} = useLocale();
    const {agentId} = useSession();
    const agents = useWorkspaceList('agents');

    function getTitle(): string {
        if (quote.sender_id === agentId) {
            return translate('composer.replyingToSelf');
        }
        const name =
            quote.sender_type === 'contact' ? contactName : agents.find(({id}) => id === quote.sender_id)?.name;
        return name ? translate('composer.replyingTo', {name}) : translate('composer.replyingToTeam');
    }

    return <QuotePreview title={getTitle()} quote={quote} onRemove={onRemove} />;
}
