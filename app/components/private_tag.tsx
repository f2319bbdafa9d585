import {View} from 'react-native';

import {useLocale} from '@i18n/locale_context';
import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {Icon} from './icon';
import {Text} from './text';

const useStyles = createStylesHook(({colors}) => ({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 6,
        paddingVertical: 1,
        borderRadius: RADII.tag,
        backgroundColor: colors.noteTag,
    },
}));

/** Marks a note. */
export function PrivateTag() {
    const styles = useStyles();
    const {translate} = useLocale();
    return (
        <View style={styles.tag}>
            <Icon name='lock' size={11} color='onNoteTag' />
            <Text size={12} weight='semibold' color='onNoteTag'>
                {translate('thread.private')}
            </Text>
        </View>
    );
}
