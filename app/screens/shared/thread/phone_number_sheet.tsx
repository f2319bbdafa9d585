import {useCopyText} from '@actions/use_copy_text';
import {usePlaceCall} from '@actions/use_place_call';
import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import {Sheet} from '@components/sheet';
import {formatPhoneNumber} from '@domain/phone_number';
import {useLocale} from '@i18n/locale_context';

type Props = {isOpen: boolean; phoneNumber: string; onClose: () => void};

export function PhoneNumberSheet({isOpen, phoneNumber, onClose}: Props) {
    const {translate} = useLocale();
    const placeCall = usePlaceCall();
    const copyText = useCopyText();
    const closeAndRun = (action: (phoneNumber: string) => void) => {
        onClose();
        action(phoneNumber);
    };
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={formatPhoneNumber(phoneNumber)}>
            <RowGroup>
                <OptionRow
                    icon='phone-outline'
                    label={translate('calls.call')}
                    onPress={() => closeAndRun(placeCall)}
                />
                <OptionRow icon='content-copy' label={translate('common.copy')} onPress={() => closeAndRun(copyText)} />
            </RowGroup>
        </Sheet>
    );
}
