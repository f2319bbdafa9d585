import {ScrollView, View} from 'react-native';

import type {Call} from '@actions/phone/call';
import {Avatar} from '@components/avatar';
import {Text} from '@components/text';
import {useLocale} from '@i18n/locale_context';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

import {CallStatus} from './call_status';
import {useCallIdentity} from './use_call_identity';

const AVATAR_SIZE = 104;
const RING_WIDTH = 10;
const LINE_PROPS = {align: 'center', maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT} as const;

const useStyles = createStylesHook(({colors}) => ({
    content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 24, paddingBottom: 24},
    ring: {
        padding: RING_WIDTH,
        marginBottom: 12,
        borderRadius: AVATAR_SIZE / 2 + RING_WIDTH,
        backgroundColor: colors.fill,
    },
    status: {marginTop: 10},
    help: {maxWidth: 320, marginTop: 8},
}));

export function CallPartySummary({call}: {call: Call}) {
    const styles = useStyles();
    const {translate} = useLocale();
    const {party, title, subtitle} = useCallIdentity(call.number);

    return (
        <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.ring}>
                <Avatar name={party?.name ?? ''} imageUrl={party?.avatarUrl} size={AVATAR_SIZE} />
            </View>
            <Text
                role='heading'
                size={28}
                weight='semibold'
                color='title'
                align='center'
                direction='content'
                numberOfLines={2}
            >
                {title}
            </Text>
            {subtitle ? (
                <Text color='secondaryText' {...LINE_PROPS}>
                    {subtitle}
                </Text>
            ) : null}
            <CallStatus call={call} size={17} weight='medium' style={styles.status} {...LINE_PROPS} />
            {call.end?.reason === 'microphone_denied' ? (
                <Text size={15} color='secondaryText' style={styles.help} {...LINE_PROPS}>
                    {translate('calls.microphoneHelp')}
                </Text>
            ) : null}
        </ScrollView>
    );
}
