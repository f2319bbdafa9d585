import Svg, {Path, Rect} from 'react-native-svg';

import {useTheme} from '@theme/theme_context';

export function Logo({size}: {size: number}) {
    const {colors} = useTheme();
    return (
        <Svg width={size} height={size} viewBox='0 0 64 64'>
            <Rect width={64} height={64} rx={16} fill={colors.primary} />
            <Path d='M25 16h14a9 9 0 0 1 9 9v23H25a9 9 0 0 1-9-9V25a9 9 0 0 1 9-9z' fill={colors.onPrimary} />
            <Path
                d='M29.5 24.5 23.5 30.5l6 6M24 30.5h9a7.5 7.5 0 0 1 7.5 7.5v1'
                fill='none'
                stroke={colors.primary}
                strokeWidth={3.4}
                strokeLinecap='round'
                strokeLinejoin='round'
            />
        </Svg>
    );
}
