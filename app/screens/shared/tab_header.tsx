import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';

import type {AppNavigation} from '@app/routes';
import {Avatar} from '@components/avatar';
import {HeaderBar} from '@components/header_bar';
import {Touchable} from '@components/touchable';
import {useLocale} from '@i18n/locale_context';
import {useCurrentAgent} from '@session/session_context';
import {getHitSlop} from '@theme/dimensions';

type Props = {title: string; subtitle?: string; actions?: ReactNode};

const AVATAR_SIZE = 32;

/** The header of a tab's first screen. The user's own avatar opens Settings. */
export function TabHeader(props: Props) {
    const navigation = useNavigation<AppNavigation>();
    const agent = useCurrentAgent();
    const {translate} = useLocale();
    const settingsButton = (
        <Touchable
            aria-label={translate('common.settings')}
            hitSlop={getHitSlop(AVATAR_SIZE)}
            onPress={() => navigation.navigate('Settings')}
        >
            <Avatar
                name={agent.name}
                imageUrl={agent.avatar_url}
                availability={agent.availability}
                size={AVATAR_SIZE}
                background='backdrop'
            />
        </Touchable>
    );
    return <HeaderBar {...props} leading={settingsButton} />;
}
