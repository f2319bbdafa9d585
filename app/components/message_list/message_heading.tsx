import {View} from 'react-native';

import {useLocale} from '@i18n/locale_context';
import {RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {Icon} from '../icon';
import {Text} from '../text';

type Props = {authorName: string; isNote: boolean};

const useStyles = createStylesHook(({colors}) => ({
    heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: 6,
        paddingVertical: 1,
        borderRadius: RADII.tag,
        backgroundColor: colors.noteTag,
    },
    author: {flexShrink: 1},
}));

export function MessageHeading({authorName, isNote}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    return (
        <View style={styles.heading}>
            {isNote ? (
                <View style={styles.tag}>
                    <Icon name='lock' size={11} color='onNoteTag' />
                    <Text size={12} weight='semibold' color='onNoteTag'>
                        {translate('thread.private')}
                    </Text>
                </View>
            ) : null}
            <Text
                size={12}
                weight='medium'
                color={isNote ? 'noteText' : 'link'}
                direction='content'
                numberOfLines={1}
                style={styles.author}
            >
                {authorName}
            </Text>
        </View>
    );
}
