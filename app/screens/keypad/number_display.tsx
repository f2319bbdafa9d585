import {StyleSheet, View} from 'react-native';

import {Text} from '@components/text';
import {useAnnouncement} from '@components/use_announcement';
import {formatDialInput, normalizeDialInput} from '@domain/dial_input';
import {useLocale} from '@i18n/locale_context';
import {useCallParties} from '@queries/call_parties';
import {useWorkspace} from '@session/session_context';
import {GUTTER} from '@theme/dimensions';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';
import {isolateText} from '@utils/isolate_text';

type Props = {input: string; errorMessage: string | null};

const MAX_LARGE_CHARACTERS = 18;
const LINE_PROPS = {align: 'center', numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT} as const;

const styles = StyleSheet.create({
    display: {paddingHorizontal: GUTTER, paddingBottom: 4},
    number: {minHeight: 40, justifyContent: 'center'},
    caption: {minHeight: 21},
});

/** The number as typed so far, and the customer or colleague who has it. `errorMessage` replaces that name. */
export function NumberDisplay({input, errorMessage}: Props) {
    const {direction, translate} = useLocale();
    const {default_region: defaultRegion} = useWorkspace();
    const number = normalizeDialInput(input, defaultRegion);
    const party = useCallParties('keypad', [number]).get(number);
    const formattedInput = formatDialInput(input, defaultRegion);
    const caption = errorMessage ?? party?.name ?? null;
    useAnnouncement(caption);

    return (
        <View style={styles.display}>
            <View style={styles.number}>
                {input === '' ? (
                    <Text size={20} color='secondaryText' {...LINE_PROPS}>
                        {errorMessage ? null : translate('calls.enterNumber')}
                    </Text>
                ) : (
                    <Text
                        testID='keypad.number'
                        size={formattedInput.length > MAX_LARGE_CHARACTERS ? 20 : 28}
                        weight='medium'
                        color='title'
                        direction='ltr'
                        ellipsizeMode='head'
                        {...LINE_PROPS}
                    >
                        {isolateText(formattedInput, direction)}
                    </Text>
                )}
            </View>
            <Text
                size={15}
                weight='semibold'
                color={errorMessage ? 'error' : 'link'}
                direction='content'
                style={styles.caption}
                {...LINE_PROPS}
            >
                {caption}
            </Text>
        </View>
    );
}
