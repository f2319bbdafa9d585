import {StyleSheet, View} from 'react-native';

import {Chip} from '@components/chip';
import type {IconName} from '@components/icon';
import {SectionTitle} from '@components/section_title';
import {GUTTER} from '@theme/dimensions';

import {toggleValue} from './active_filters';

type Props<Value> = {
    title: string;
    options: {value: Value; label: string; icon?: IconName}[];
    selection: Value[];
    onChange: (selection: Value[]) => void;
};

const styles = StyleSheet.create({
    section: {marginTop: -4},
    chips: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 8, columnGap: 6, paddingHorizontal: GUTTER},
});

export function FilterChips<Value extends string>({title, options, selection, onChange}: Props<Value>) {
    return (
        <View style={styles.section}>
            <SectionTitle title={title} />
            <View style={styles.chips}>
                {options.map(({value, label, icon}) => (
                    <Chip
                        key={value}
                        label={label}
                        icon={icon}
                        isSelected={selection.includes(value)}
                        onPress={() => onChange(toggleValue(selection, value))}
                    />
                ))}
            </View>
        </View>
    );
}
