import {useLocale} from '@i18n/locale_context';

import {Notice} from './notice';

export function OfflineBanner({message}: {message?: string}) {
    const {translate} = useLocale();
    return <Notice icon='cloud-off-outline' message={message ?? translate('common.offline')} />;
}
