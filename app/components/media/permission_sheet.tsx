import {Linking} from 'react-native';

import {useLocale} from '@i18n/locale_context';

import {ConfirmSheet} from '../confirm_sheet';

type Props = {permission: 'camera' | 'microphone'; isOpen: boolean; onClose: () => void};

/** Explains a denied permission, and links to the system settings. */
export function PermissionSheet({permission, isOpen, onClose}: Props) {
    const {translate} = useLocale();
    return (
        <ConfirmSheet
            isOpen={isOpen}
            onClose={onClose}
            title={translate(`media.${permission}DeniedTitle`)}
            body={translate(`media.${permission}DeniedBody`)}
            confirmLabel={translate('common.openSystemSettings')}
            onConfirm={() => void Linking.openSettings()}
        />
    );
}
