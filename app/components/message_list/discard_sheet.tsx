import {useLocale} from '@i18n/locale_context';

import {ConfirmSheet} from '../confirm_sheet';

type Props = {isOpen: boolean; onClose: () => void; onConfirm: () => void};

/** Asks before the only copy of an unsent message is deleted. */
export function DiscardSheet(props: Props) {
    const {translate} = useLocale();
    return (
        <ConfirmSheet
            {...props}
            isDestructive
            title={translate('conversation.discardTitle')}
            body={translate('conversation.discardBody')}
            confirmLabel={translate('conversation.confirmDiscard')}
        />
    );
}
