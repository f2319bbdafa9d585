import {Pressable, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

import {DISABLED_OPACITY} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

type Props = Omit<PressableProps, 'style'> & {
    /** How a press shows: `dim` suits a button, `highlight` a row. */
    feedback?: 'dim' | 'highlight';
    style?: StyleProp<ViewStyle>;
};

const useStyles = createStylesHook(({colors}) => ({
    dim: {opacity: 0.6},
    highlight: {backgroundColor: colors.fill},
    disabled: {opacity: DISABLED_OPACITY},
}));

export function Touchable({feedback = 'dim', role = 'button', style, ...props}: Props) {
    const styles = useStyles();
    return (
        <Pressable
            role={role}
            style={({pressed}) => [style, pressed && styles[feedback], props.disabled && styles.disabled]}
            {...props}
        />
    );
}
