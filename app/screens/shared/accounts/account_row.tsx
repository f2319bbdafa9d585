import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {Avatar} from '@components/avatar';
import {Icon} from '@components/icon';
import {IconButton} from '@components/icon_button';
import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';
import type {SavedAccount} from '@session/saved_accounts';
import {GUTTER} from '@theme/dimensions';
import {useTheme} from '@theme/theme_context';

type Props = {
    account: SavedAccount;
    isActive: boolean;
    isSwitching: boolean;
    onPress: () => void;
    /** Offered only for an expired account. Any other is removed by signing out. */
    onRemove: () => void;
};

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    account: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: GUTTER, paddingVertical: 12},
    texts: {flex: 1},
    remove: {marginEnd: 8},
});

export function AccountRow({account, isActive, isSwitching, onPress, onRemove}: Props) {
    const locale = useLocale();
    const {translate} = locale;
    const {colors} = useTheme();
    const {agent, workspace} = account;
    return (
        <View style={styles.row}>
            <Touchable
                feedback='highlight'
                aria-selected={isActive}
                aria-busy={isSwitching}
                onPress={onPress}
                style={styles.account}
            >
                <Avatar name={agent.name} imageUrl={agent.avatar_url} size={40} />
                <View style={styles.texts}>
                    <Text weight='medium' color='title' direction='content' numberOfLines={1}>
                        {agent.name}
                    </Text>
                    <Text size={14} color='secondaryText' numberOfLines={1}>
                        {joinDetails([workspace.name, translate(`role.${agent.role}`)], locale)}
                    </Text>
                    {account.is_expired ? (
                        <Text size={13} weight='medium' color='error'>
                            {translate('accounts.sessionEnded')}
                        </Text>
                    ) : (
                        <Text size={13} color='secondaryText' direction='ltr' numberOfLines={1}>
                            {agent.email}
                        </Text>
                    )}
                </View>
                {isSwitching ? <ActivityIndicator color={colors.link} /> : null}
                {isActive ? <Icon name='check-circle' size={22} color='link' /> : null}
            </Touchable>
            {account.is_expired ? (
                <View style={styles.remove}>
                    <IconButton
                        icon='trash-can-outline'
                        iconSize={22}
                        color='secondaryText'
                        background='transparent'
                        label={translate('accounts.removeNamed', {name: agent.name})}
                        onPress={onRemove}
                    />
                </View>
            ) : null}
        </View>
    );
}
