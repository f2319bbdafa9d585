import {useLocale} from '@i18n/locale_context';
import {useCallParties} from '@queries/call_parties';
import {formatCallNumber} from '@screens/shared/phone/format_call_number';

/** `title` is the name when it is known, and `subtitle` is then the number. */
export function useCallIdentity(number: string) {
    const party = useCallParties('call', [number]).get(number);
    const numberLabel = formatCallNumber(number, party, useLocale());
    return {party, title: party?.name ?? numberLabel, subtitle: party ? numberLabel : null};
}
