import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View} from 'react-native';

import {GUTTER, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {Divider} from './divider';

type Props = {
    children: ReactNode;
    /** The default aligns the dividers with the label of an `OptionRow` that has an icon. */
    dividerInset?: number;
    dividerEndInset?: number;
};

const useStyles = createStylesHook(({colors}) => ({
    card: {marginHorizontal: GUTTER, borderRadius: RADII.card, overflow: 'hidden', backgroundColor: colors.surface},
}));

/** Puts a divider between its children. */
export function RowGroup({children, dividerInset = 50, dividerEndInset = GUTTER}: Props) {
    return Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
            <Fragment key={child.key}>
                {index > 0 ? <Divider inset={dividerInset} endInset={dividerEndInset} /> : null}
                {child}
            </Fragment>
        ));
}

/** A `RowGroup` on a rounded surface, for a screen with the `backdrop` colour. */
export function Card(props: Props) {
    return (
        <View style={useStyles().card}>
            <RowGroup dividerEndInset={0} {...props} />
        </View>
    );
}
