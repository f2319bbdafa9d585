import {useState} from 'react';
import {ActivityIndicator} from 'react-native';

import {useSignOut} from '@actions/use_sign_out';
import {ConfirmSheet} from '@components/confirm_sheet';
import {OptionRow} from '@components/option_row';
import {useLocale} from '@i18n/locale_context';
import {useUnsentMessageCount} from '@outbox/use_outbox';
import {useIsOnline} from '@services/services_context';
import {useWorkspace} from '@session/session_context';
import {useTheme} from '@theme/theme_context';

export function SignOutRow() {
    const {translate} = useLocale();
    const {colors} = useTheme();
    const workspace = useWorkspace();
    const isOnline = useIsOnline();
    const unsentCount = useUnsentMessageCount();
    const {signOut, isSigningOut} = useSignOut();
    const [isConfirming, setIsConfirming] = useState(false);

    const paragraphs = [
        unsentCount > 0 && translate('settings.signOutUnsent', {count: unsentCount}),
        translate('settings.signOutBody'),
        !isOnline && translate('settings.signOutOffline'),
    ];
    return (
        <>
            <OptionRow
                icon='logout'
                label={translate(isSigningOut ? 'settings.signingOut' : 'settings.signOut')}
                isDestructive
                trailing={isSigningOut ? <ActivityIndicator color={colors.secondaryText} /> : null}
                onPress={isSigningOut ? undefined : () => setIsConfirming(true)}
            />
            <ConfirmSheet
                isOpen={isConfirming}
                onClose={() => setIsConfirming(false)}
                title={translate('settings.signOutTitle', {workspace: workspace.name})}
                body={paragraphs.filter(Boolean).join('\n\n')}
                confirmLabel={translate(unsentCount > 0 ? 'settings.deleteAndSignOut' : 'settings.confirmSignOut')}
                isDestructive
                onConfirm={signOut}
            />
        </>
    );
}
