import {formatPhoneNumber} from '@domain/phone_number';
import type {Locale} from '@i18n/locale';
import type {CallParty} from '@queries/call_parties';
import {isolateText} from '@utils/isolate_text';

/** `+966 50 000 0001`, `Ext. 204` or `Hidden number`. */
export function formatCallNumber(number: string, party: CallParty | undefined, {direction, translate}: Locale): string {
    if (number === '') {
        return translate('calls.hiddenNumber');
    }
    return party?.isColleague
        ? translate('common.extension', {extension: number})
        : isolateText(formatPhoneNumber(number), direction);
}
