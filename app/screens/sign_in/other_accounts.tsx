import {StyleSheet, View} from 'react-native';

import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {AccountList} from '@screens/shared/accounts/account_list';
import type {SavedAccount} from '@session/saved_accounts';
import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

type Props = {accounts: SavedAccount[]; onSignInAgain: (account: SavedAccount) => void};

const useStyles = createStylesHook(({colors}) => ({
    section: {gap: 8, marginTop: 12, marginBottom: 8},
    list: {
        overflow: 'hidden',
        borderWidth: StyleSheet.hairlineWidth,
        borderRadius: RADII.card,
        borderColor: colors.divider,
    },
}));

export function OtherAccounts(props: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    if (props.accounts.length === 0) {
        return null;
    }
    return (
        <View style={styles.section}>
            <Text role='heading' size={13} weight='semibold' color='secondaryText'>
                {translate('signIn.savedAccounts')}
            </Text>
            <View style={styles.list}>
                <AccountList {...props} />
            </View>
        </View>
    );
}
