import {Image, type ImageSource} from 'expo-image';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {AttachmentMetadata} from '@domain/attachment';
import {joinDetails} from '@i18n/format_details';
import {formatDuration} from '@i18n/format_time';
import {useLocale} from '@i18n/locale_context';
import {ANIMATION_DURATION_MS, RADII} from '@theme/dimensions';
import {createStylesHook, useTheme} from '@theme/theme_context';

import {Icon} from '../icon';
import {Text} from '../text';
import {Touchable} from '../touchable';
import {describeTransfer, getFrameSize, type TransferState} from './attachment_display';
import {ProgressRing} from './progress_ring';

type Props = {
    attachment: AttachmentMetadata;
    transfer: TransferState;
    source: ImageSource | undefined;
    hasFailed: boolean;
    isSticker?: boolean;
    onError: () => void;
    onPress: (() => void) | undefined;
    onLongPress?: () => void;
};

const STICKER_SIZE = {width: 128, height: 128};

const useStyles = createStylesHook(({colors}) => ({
    frame: {alignItems: 'center', justifyContent: 'center', gap: 6, padding: 12, overflow: 'hidden'},
    placeholder: {backgroundColor: colors.divider},
    disc: {
        width: 48,
        height: 48,
        borderRadius: 24,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.pictureScrim,
    },
    duration: {
        position: 'absolute',
        top: 8,
        start: 8,
        paddingHorizontal: 6,
        borderRadius: RADII.tag,
        backgroundColor: colors.pictureScrim,
    },
}));

/** A photo, or a video's first frame, in a frame of fixed size. */
export function MediaThumbnail(props: Props) {
    const {attachment, transfer, source, hasFailed, isSticker, onError, onPress, onLongPress} = props;
    const styles = useStyles();
    const {colors} = useTheme();
    const locale = useLocale();
    const [isLoaded, setIsLoaded] = useState(false);
    const isVideo = attachment.type === 'video';
    const {width, height} = isSticker ? STICKER_SIZE : getFrameSize(attachment);
    const duration = isVideo && attachment.duration_s !== null ? formatDuration(attachment.duration_s) : null;
    // A video without a thumbnail may still play.
    const isBroken = hasFailed && !isVideo;
    const status = describeTransfer(transfer, locale) ?? (isBroken ? locale.translate('media.loadFailed') : null);
    const typeName = locale.translate(isSticker ? 'contentType.sticker' : `contentType.${attachment.type}`);

    function renderMark() {
        if (transfer.type === 'uploading') {
            return (
                <View style={styles.disc}>
                    <ProgressRing fraction={transfer.fraction} size={40} color='onPrimary' />
                    <Icon name='arrow-up' size={20} color='onPrimary' />
                </View>
            );
        }
        if (transfer.type === 'unavailable' || isBroken) {
            return <Icon name={isVideo ? 'video-off-outline' : 'image-off-outline'} size={28} />;
        }
        if (isVideo && transfer.type === 'settled') {
            return (
                <View style={styles.disc}>
                    <Icon name='play' size={30} color='onPrimary' />
                </View>
            );
        }
        return isLoaded ? null : <ActivityIndicator color={colors.secondaryText} />;
    }

    return (
        <Touchable
            aria-label={joinDetails([typeName, duration, status], locale)}
            aria-busy={!isLoaded && !hasFailed && transfer.type !== 'unavailable'}
            onPress={onPress}
            onLongPress={onLongPress}
            style={[styles.frame, {minWidth: width, height}, !(isSticker && isLoaded) && styles.placeholder]}
        >
            {hasFailed ? null : (
                <Image
                    source={source}
                    contentFit={isSticker ? 'contain' : 'cover'}
                    transition={ANIMATION_DURATION_MS}
                    style={StyleSheet.absoluteFill}
                    onLoad={() => setIsLoaded(true)}
                    onError={onError}
                />
            )}
            {renderMark()}
            {status && transfer.type !== 'uploading' ? (
                <Text size={13} color='secondaryText' align='center' numberOfLines={3} style={{maxWidth: width - 24}}>
                    {status}
                </Text>
            ) : null}
            {duration ? (
                <View style={styles.duration}>
                    <Text size={12} weight='medium' color='onPrimary'>
                        {duration}
                    </Text>
                </View>
            ) : null}
        </Touchable>
    );
}
