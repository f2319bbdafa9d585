import {View} from 'react-native';

import {Icon, type IconName} from '@components/icon';
import {Sheet} from '@components/sheet';
import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import {useLocale} from '@i18n/locale_context';
import type {PickSource} from '@services/media';
import {GUTTER, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';
import {COMPACT_FONT_SCALE_LIMIT} from '@theme/typography';

type Props = {isOpen: boolean; onClose: () => void; onSelect: (source: PickSource) => void};

const OPTIONS: {source: PickSource; icon: IconName}[] = [
    {source: 'camera_photo', icon: 'camera-outline'},
    {source: 'camera_video', icon: 'video-outline'},
    {source: 'library', icon: 'image-multiple-outline'},
    {source: 'documents', icon: 'file-document-outline'},
];

const useStyles = createStylesHook(({colors}) => ({
    options: {flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12},
    option: {
        flex: 1,
        alignItems: 'center',
        gap: 8,
        paddingVertical: 16,
        borderRadius: RADII.card,
        backgroundColor: colors.fill,
    },
}));

export function AttachSheet({isOpen, onClose, onSelect}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={translate('media.attach')}>
            <View style={styles.options}>
                {OPTIONS.map(({source, icon}) => (
                    <Touchable key={source} onPress={() => onSelect(source)} style={styles.option}>
                        <Icon name={icon} size={28} color='link' />
                        <Text size={13} weight='medium' align='center' maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
                            {translate(`media.${source}`)}
                        </Text>
                    </Touchable>
                ))}
            </View>
        </Sheet>
    );
}
