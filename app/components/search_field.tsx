import {View} from 'react-native';

import {MAX_SEARCH_CHARACTERS} from '@domain/limits';
import {useLocale} from '@i18n/locale_context';
import {getHitSlop, MIN_TOUCH_TARGET, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {Icon} from './icon';
import {IconButton} from './icon_button';
import {Text} from './text';
import {TextInput} from './text_input';
import {Touchable} from './touchable';

type SearchFieldProps = {placeholder: string; value: string; onChangeText: (text: string) => void; autoFocus?: boolean};

const HEIGHT = 36;

const useStyles = createStylesHook(({colors}) => ({
    field: {
        minHeight: HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingStart: 10,
        borderRadius: RADII.field,
        backgroundColor: colors.fill,
    },
    // Android ignores the hitSlop of an input.
    input: {flex: 1, minWidth: 0, minHeight: MIN_TOUCH_TARGET, marginVertical: -getHitSlop(HEIGHT)},
    placeholder: {flex: 1},
}));

export function SearchField({placeholder, value, onChangeText, autoFocus}: SearchFieldProps) {
    const styles = useStyles();
    const {translate} = useLocale();
    return (
        <View style={styles.field}>
            <Icon name='magnify' size={20} />
            <TextInput
                role='searchbox'
                aria-label={placeholder}
                size={15}
                autoCapitalize='none'
                autoCorrect={false}
                autoFocus={autoFocus}
                enterKeyHint='search'
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                maxLength={MAX_SEARCH_CHARACTERS}
                placeholder={placeholder}
                value={value}
                onChangeText={onChangeText}
                style={styles.input}
            />
            {value === '' ? null : (
                <IconButton
                    icon='close-circle'
                    iconSize={18}
                    color='secondaryText'
                    background='transparent'
                    label={translate('common.clear')}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

/** Looks like a `SearchField`, and opens a search screen. */
export function SearchButton({label, onPress}: {label: string; onPress: () => void}) {
    const styles = useStyles();
    return (
        <Touchable hitSlop={getHitSlop(HEIGHT)} onPress={onPress} style={styles.field}>
            <Icon name='magnify' size={20} />
            <Text
                size={15}
                color='secondaryText'
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
                style={styles.placeholder}
            >
                {label}
            </Text>
        </Touchable>
    );
}
