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

const MAX_LARGE_CHARACTERS = 18;
const LINE_PROPS = {align: 'center', numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT} as const;

const styles = StyleSheet.create({
    display: {paddingHorizontal: GUTTER, paddingBottom: 4},
    number: {minHeight: 40, justifyContent: 'center'},
    name: {minHeight: 21},
});

/** The number as typed so far, and the customer or colleague who has it. */
export function NumberDisplay({input}: {input: string}) {
    const {direction, translate} = useLocale();
    const {default_region: defaultRegion} = useWorkspace();
    const number = normalizeDialInput(input, defaultRegion);
    const party = useCallParties('keypad', [number]).get(number);
    const formattedInput = formatDialInput(input, defaultRegion);
    useAnnouncement(party?.name ?? null);

    return (
        <View style={styles.display}>
            <View style={styles.number}>
                {input === '' ? (
                    <Text size={20} color='secondaryText' {...LINE_PROPS}>
                        {translate('calls.enterNumber')}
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
            <Text size={15} weight='semibold' color='link' direction='content' style={styles.name} {...LINE_PROPS}>
                {party?.name}
            </Text>
        </View>
    );
}
