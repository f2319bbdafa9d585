import {View} from 'react-native';

import {useLocale} from '@i18n/locale_context';
import {getHitSlop} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {Icon} from '../icon';
import {Touchable} from '../touchable';

export type Trigger = keyof typeof TRIGGERS;

type Props = {trigger: Trigger; isActive: boolean; onPress: (trigger: Trigger) => void};

const TRIGGERS = {
    '/': {icon: 'slash-forward', labelKey: 'composer.savedReplies'},
    '@': {icon: 'at', labelKey: 'composer.mention'},
} as const;

const TARGET_SIZE = 38;

const useStyles = createStylesHook(({colors}) => ({
    target: {width: TARGET_SIZE, height: TARGET_SIZE, alignItems: 'center', justifyContent: 'center'},
    key: {
        width: 26,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 6,
        backgroundColor: colors.fill,
    },
    activeKey: {backgroundColor: colors.primaryTint},
}));

/** A key inside the field that opens a list of suggestions. */
export function TriggerKey({trigger, isActive, onPress}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    const {icon, labelKey} = TRIGGERS[trigger];
    return (
        <Touchable
            aria-label={translate(labelKey)}
            aria-expanded={isActive}
            hitSlop={getHitSlop(TARGET_SIZE)}
            onPress={() => onPress(trigger)}
            style={styles.target}
        >
            <View style={[styles.key, isActive && styles.activeKey]}>
                <Icon name={icon} size={15} color={isActive ? 'link' : 'text'} />
            </View>
        </Touchable>
    );
}
