import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {GUTTER} from '@theme/dimensions';

import {Icon, type IconName} from './icon';
import {Text} from './text';
import {Touchable} from './touchable';

type Props = {
    label: string;
    description?: string;
    icon?: IconName;
    leading?: ReactNode;
    value?: string;
    trailing?: ReactNode;
    /** Without it the row is static, and `trailing` may hold a control. */
    onPress?: () => void;
    hasChevron?: boolean;
    /** When given, the row is one of a set of choices and shows a check mark while selected. */
    isSelected?: boolean;
    selectionRole?: 'radio' | 'checkbox';
    isDestructive?: boolean;
    isDisabled?: boolean;
};

const ICON_SIZE = 22;

const styles = StyleSheet.create({
    row: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        paddingVertical: 6,
    },
    leading: {minWidth: ICON_SIZE, alignItems: 'center'},
    texts: {flexGrow: 1, flexShrink: 1},
    describedTexts: {paddingVertical: 3},
    // A value that does not fit beside its label moves below it.
    labelAndValue: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    line: {maxWidth: '100%'},
    chevron: {marginStart: -6, marginEnd: -4},
});

/** A row of a sheet or a card. */
export function OptionRow(props: Props) {
    const {label, description, icon, leading, value, trailing, onPress, hasChevron} = props;
    const {isSelected, selectionRole = 'radio', isDestructive, isDisabled} = props;
    const content = (
        <>
            {icon ? <Icon name={icon} size={ICON_SIZE} color={isDestructive ? 'error' : 'secondaryText'} /> : null}
            {leading && !icon ? <View style={styles.leading}>{leading}</View> : null}
            <View style={[styles.texts, description ? styles.describedTexts : null]}>
                <View style={styles.labelAndValue}>
                    <Text color={isDestructive ? 'error' : 'title'} direction='content' style={styles.line}>
                        {label}
                    </Text>
                    {value ? (
                        <Text size={14} color='secondaryText' direction='content' numberOfLines={1} style={styles.line}>
                            {value}
                        </Text>
                    ) : null}
                </View>
                {description ? (
                    <Text size={13} color='secondaryText' direction='content' numberOfLines={3}>
                        {description}
                    </Text>
                ) : null}
            </View>
            {trailing}
            {isSelected ? <Icon name='check' size={ICON_SIZE} color='link' /> : null}
            {hasChevron ? (
                <View style={styles.chevron}>
                    <Icon name='chevron-right' size={20} color='outline' />
                </View>
            ) : null}
        </>
    );
    if (!onPress) {
        return <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable
            feedback='highlight'
            role={isSelected === undefined ? 'button' : selectionRole}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={onPress}
            style={styles.row}
        >
            {content}
        </Touchable>
    );
}
