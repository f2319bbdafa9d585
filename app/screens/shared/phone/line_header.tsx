import {usePhoneState} from '@actions/phone/phone_store';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';
import {useCurrentAgent} from '@session/session_context';

import {TabHeader} from '../tab_header';

/** A tab header whose subtitle is the extension and the state of its line. */
export function LineHeader({title}: {title: string}) {
    const locale = useLocale();
    const {translate} = locale;
    const {extension} = useCurrentAgent();
    const status = usePhoneState((state) => (state.isLineUnconfigured ? 'unconfigured' : state.lineState));
    const subtitle =
        extension === null
            ? translate('calls.noExtensionStatus')
            : joinDetails([translate('common.extension', {extension}), translate(`calls.line_${status}`)], locale);
    return <TabHeader title={title} subtitle={subtitle} />;
}
