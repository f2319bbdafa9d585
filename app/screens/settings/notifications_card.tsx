import {useSaveNotificationPrefs} from '@actions/use_save_notification_prefs';
import {Icon} from '@components/icon';
import {OptionRow} from '@components/option_row';
import {Card} from '@components/row_group';
import {SkeletonBlock} from '@components/skeleton';
import {TOGGLE_SIZE, ToggleRow} from '@components/toggle_row';
import {hasCustomerAccess} from '@domain/permissions';
import {useLocale} from '@i18n/locale_context';
import {useNotificationPrefs} from '@queries/notification_prefs';
import {useCurrentAgent} from '@session/session_context';
import {GUTTER} from '@theme/dimensions';

const OPTIONAL_PREFERENCE_NAMES = ['new_message', 'unassigned', 'mentions'] as const;

function ConversationNotificationsCard() {
    const {translate} = useLocale();
    const {data: prefs, isOffline} = useNotificationPrefs();
    const savePrefs = useSaveNotificationPrefs();
    return (
        <Card dividerInset={GUTTER}>
            <ToggleRow label={translate('notifications.assigned')} value={translate('notifications.alwaysOn')} isOn />
            {OPTIONAL_PREFERENCE_NAMES.map((name) =>
                prefs ? (
                    <ToggleRow
                        key={name}
                        label={translate(`notifications.${name}`)}
                        isOn={prefs[name]}
                        onChange={(isOn) => savePrefs({...prefs, [name]: isOn})}
                    />
                ) : (
                    <OptionRow
                        key={name}
                        label={translate(`notifications.${name}`)}
                        trailing={
                            isOffline ? <Icon name='cloud-off-outline' size={20} /> : <SkeletonBlock {...TOGGLE_SIZE} />
                        }
                    />
                ),
            )}
        </Card>
    );
}

/** Restricted staff get no alerts about conversations, so they see only the one kind that they do get. */
export function NotificationsCard() {
    const {translate} = useLocale();
    if (hasCustomerAccess(useCurrentAgent())) {
        return <ConversationNotificationsCard />;
    }
    return (
        <Card>
            <ToggleRow
                label={translate('notifications.teamMessages')}
                value={translate('notifications.alwaysOn')}
                isOn
            />
        </Card>
    );
}
