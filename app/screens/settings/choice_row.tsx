import {useState} from 'react';

import type {IconName} from '@components/icon';
import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import {Sheet} from '@components/sheet';
import {GUTTER} from '@theme/dimensions';

type Props<Value> = {
    icon: IconName;
    label: string;
    values: readonly Value[];
    selectedValue: Value;
    getValueLabel: (value: Value) => string;
    onSelect: (value: Value) => void;
};

/** Shows the selected value, and opens a sheet with the others. */
export function ChoiceRow<Value extends string>(props: Props<Value>) {
    const {icon, label, values, selectedValue, getValueLabel, onSelect} = props;
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            <OptionRow
                icon={icon}
                label={label}
                value={getValueLabel(selectedValue)}
                hasChevron
                onPress={() => setIsSheetOpen(true)}
            />
            <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={label}>
                <RowGroup dividerInset={GUTTER}>
                    {values.map((value) => (
                        <OptionRow
                            key={value}
                            label={getValueLabel(value)}
                            isSelected={value === selectedValue}
                            onPress={() => {
                                setIsSheetOpen(false);
                                onSelect(value);
                            }}
                        />
                    ))}
                </RowGroup>
            </Sheet>
        </>
    );
}
