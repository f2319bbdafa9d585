import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import {useLocale} from '@i18n/locale_context';
import {createStylesHook} from '@theme/theme_context';
import {playLightHaptic} from '@utils/haptics';

type Props = {
    onPressKey: (key: string) => void;
    /** Makes a long press on 0 enter `+`. */
    hasPlusKey?: boolean;
    /** The three cells of a fifth row. */
    actions?: {start: ReactNode; center: ReactNode; end: ReactNode};
};

const KEY_ROWS = [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    ['*', '0', '#'],
];
const LETTERS_BY_KEY: Record<string, string> = {
    2: 'ABC',
    3: 'DEF',
    4: 'GHI',
    5: 'JKL',
    6: 'MNO',
    7: 'PQRS',
    8: 'TUV',
    9: 'WXYZ',
};
const MAX_ROW_HEIGHT = 88;

/** A circle as tall as its row, which shrinks on a short screen. */
export const DIAL_KEY_SHAPE = {
    flex: 1,
    aspectRatio: 1,
    borderRadius: MAX_ROW_HEIGHT / 2,
    alignItems: 'center',
    justifyContent: 'center',
} as const;

const useStyles = createStylesHook(({colors}) => ({
    pad: {flexShrink: 1, alignSelf: 'center'},
    row: {flex: 1, flexDirection: 'row', paddingVertical: 6},
    cell: {width: 100, alignItems: 'center', justifyContent: 'center'},
    key: {...DIAL_KEY_SHAPE, backgroundColor: colors.fill},
    digit: {lineHeight: 32},
    letters: {height: 13, fontSize: 10, lineHeight: 13, letterSpacing: 1.5},
}));

/** The twelve keys of a telephone, in the same order in every language. */
export function DialPad({onPressKey, hasPlusKey, actions}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    const rowCount = KEY_ROWS.length + (actions ? 1 : 0);

    function pressKey(key: string) {
        playLightHaptic();
        onPressKey(key);
    }

    function renderKey(key: string) {
        const isPlusKey = hasPlusKey && key === '0';
        return (
            <View key={key} style={styles.cell}>
                <Touchable
                    aria-label={key}
                    accessibilityHint={isPlusKey ? translate('calls.plusHint') : undefined}
                    hitSlop={6}
                    onPress={() => pressKey(key)}
                    onLongPress={isPlusKey ? () => pressKey('+') : undefined}
                    style={styles.key}
                >
                    <Text size={28} color='title' align='center' allowFontScaling={false} style={styles.digit}>
                        {key}
                    </Text>
                    <Text
                        weight='semibold'
                        color='secondaryText'
                        align='center'
                        allowFontScaling={false}
                        style={styles.letters}
                    >
                        {isPlusKey ? '+' : LETTERS_BY_KEY[key]}
                    </Text>
                </Touchable>
            </View>
        );
    }

    return (
        <View style={[styles.pad, {direction: 'ltr', height: rowCount * MAX_ROW_HEIGHT}]}>
            {KEY_ROWS.map((keys) => (
                <View key={keys.join('')} style={styles.row}>
                    {keys.map(renderKey)}
                </View>
            ))}
            {actions ? (
                <View style={styles.row}>
                    <View style={styles.cell}>{actions.start}</View>
                    <View style={styles.cell}>{actions.center}</View>
                    <View style={styles.cell}>{actions.end}</View>
                </View>
            ) : null}
        </View>
    );
}
