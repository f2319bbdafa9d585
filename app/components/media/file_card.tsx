import {ActivityIndicator, View} from 'react-native';

import type {AttachmentMetadata} from '@domain/attachment';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';
import {RADII} from '@theme/dimensions';
import {createStylesHook, useTheme} from '@theme/theme_context';

import {Icon, type IconName} from '../icon';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {
    describeTransfer,
    formatFileSize,
    getAttachmentName,
    getFileExtension,
    type TransferState,
} from './attachment_display';
import {ProgressRing} from './progress_ring';

type Props = {
    attachment: AttachmentMetadata;
    transfer: TransferState;
    isOutgoing: boolean;
    isOpening?: boolean;
    onPress: (() => void) | undefined;
    onLongPress?: () => void;
};

const ICONS_BY_MIME_PATTERN: [RegExp, IconName][] = [
    [/^audio\//, 'file-music-outline'],
    [/^image\//, 'file-image-outline'],
    [/^video\//, 'file-video-outline'],
    [/sheet|excel|csv/, 'file-table-outline'],
    [/presentation|powerpoint/, 'file-chart-outline'],
    [/zip|compressed/, 'folder-zip-outline'],
];

const useStyles = createStylesHook(({colors}) => ({
    card: {flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6, paddingEnd: 4},
    tile: {
        width: 40,
        height: 40,
        borderRadius: RADII.field,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.fill,
    },
    outgoingTile: {backgroundColor: colors.surface},
    texts: {flexShrink: 1, minWidth: 104},
}));

export function FileCard({attachment, transfer, isOutgoing, isOpening, onPress, onLongPress}: Props) {
    const styles = useStyles();
    const {colors} = useTheme();
    const locale = useLocale();
    const isBusy = isOpening || transfer.type === 'receiving';
    const details =
        describeTransfer(transfer, locale) ??
        joinDetails([getFileExtension(attachment), formatFileSize(attachment.size_bytes, locale)], locale);

    function renderMark() {
        if (isBusy) {
            return <ActivityIndicator color={colors.link} />;
        }
        if (transfer.type === 'uploading') {
            return (
                <>
                    <ProgressRing fraction={transfer.fraction} size={30} color='link' />
                    <Icon name='arrow-up' size={16} color='link' />
                </>
            );
        }
        if (transfer.type === 'unavailable') {
            return <Icon name='file-alert-outline' size={22} />;
        }
        const icon = ICONS_BY_MIME_PATTERN.find(([pattern]) => pattern.test(attachment.mime))?.[1];
        return <Icon name={icon ?? 'file-document-outline'} size={22} color='link' />;
    }

    return (
        <Touchable aria-busy={isBusy} onPress={onPress} onLongPress={onLongPress} style={styles.card}>
            <View style={[styles.tile, isOutgoing && styles.outgoingTile]}>{renderMark()}</View>
            <View style={styles.texts}>
                <Text
                    size={15}
                    weight='semibold'
                    color='title'
                    direction='content'
                    numberOfLines={1}
                    ellipsizeMode='middle'
                >
                    {getAttachmentName(attachment, locale)}
                </Text>
                <Text size={12} color='secondaryText' numberOfLines={1}>
                    {details}
                </Text>
            </View>
        </Touchable>
    );
}
