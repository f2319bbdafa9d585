import {View} from 'react-native';
import {useStore} from 'zustand';

import {useSyncPushRegistrations} from '@actions/use_push_sync';
import {Button} from '@components/button';
import {Icon} from '@components/icon';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {useIsPushPermissionDenied} from '@queries/push_permission';
import {usePushRegistrar} from '@session/push_registrar';
import {useSession} from '@session/session_context';
import {GUTTER, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

const useStyles = createStylesHook(({colors}) => ({
    banner: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 12,
        marginHorizontal: GUTTER,
        marginBottom: 12,
        paddingHorizontal: GUTTER,
        paddingTop: 12,
        borderWidth: 1,
        borderRadius: RADII.card,
        borderColor: colors.noteBorder,
        backgroundColor: colors.noteBackground,
    },
    texts: {flex: 1, alignItems: 'flex-start'},
}));

/** Says why pushes cannot reach this phone, if they cannot, and offers the remedy. */
export function PushWarning() {
    const styles = useStyles();
    const {translate} = useLocale();
    const {accountId, services, reportError} = useSession();
    const isDenied = useIsPushPermissionDenied();
    const hasFailed = useStore(usePushRegistrar().store, ({failedAccountIds}) => failedAccountIds.includes(accountId));
    const syncRegistrations = useSyncPushRegistrations();
    if (!isDenied && !hasFailed) {
        return null;
    }

    const openSettings = () => void services.push.openSettings().catch(reportError);
    return (
        <View style={styles.banner}>
            <Icon name='bell-off-outline' size={22} color='noteText' />
            <View style={styles.texts}>
                <Text role='alert' size={15} weight='semibold' color='title'>
                    {translate(isDenied ? 'notifications.permissionDenied' : 'notifications.registrationFailed')}
                </Text>
                <Text size={14}>{translate('notifications.warningBody')}</Text>
                <Button
                    variant='text'
                    label={translate(isDenied ? 'common.openSystemSettings' : 'common.retry')}
                    onPress={isDenied ? openSettings : syncRegistrations}
                />
            </View>
        </View>
    );
}
