import {Image} from 'expo-image';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useShareAttachment} from '@actions/use_share_attachment';
import {Icon} from '@components/icon';
import {getAttachmentName, hasThumbnail} from '@components/media/attachment_display';
import {FileCard} from '@components/media/file_card';
import {Touchable} from '@components/touchable';
import type {AttachmentMetadata} from '@domain/attachment';
import {useLocale} from '@i18n/locale_context';
import {usePictureSource} from '@queries/attachment_uris';
import {MIN_TOUCH_TARGET, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {MediaViewer} from './media_viewer';

type PreviewProps = {attachment: AttachmentMetadata};

export const PREVIEW_SIZE = 68;

/** The remove button's target reaches this far beyond the preview's top and end. */
export const REMOVE_BUTTON_OVERHANG = 12;

const useStyles = createStylesHook(({colors}) => ({
    item: {paddingTop: REMOVE_BUTTON_OVERHANG, paddingEnd: REMOVE_BUTTON_OVERHANG},
    picture: {
        width: PREVIEW_SIZE,
        height: PREVIEW_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: RADII.field,
        backgroundColor: colors.fill,
    },
    playMark: {padding: 4, borderRadius: 14, backgroundColor: colors.pictureScrim},
    file: {
        maxWidth: 240,
        minHeight: PREVIEW_SIZE,
        justifyContent: 'center',
        paddingStart: 12,
        paddingEnd: 16,
        borderRadius: RADII.field,
        borderWidth: 1,
        borderColor: colors.divider,
        backgroundColor: colors.surface,
    },
    removeButton: {
        position: 'absolute',
        top: 0,
        end: 0,
        width: MIN_TOUCH_TARGET,
        height: MIN_TOUCH_TARGET,
        alignItems: 'flex-end',
        padding: 5,
    },
    removeMark: {padding: 4, borderRadius: 11, backgroundColor: colors.inverseSurface},
}));

function PicturePreview({attachment}: PreviewProps) {
    const styles = useStyles();
    const locale = useLocale();
    const {data: source} = usePictureSource(attachment);
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    const closeViewer = useCallback(() => setIsViewerOpen(false), []);
    return (
        <>
            <Touchable
                aria-label={getAttachmentName(attachment, locale)}
                onPress={() => setIsViewerOpen(true)}
                style={styles.picture}
            >
                <Image source={source} style={StyleSheet.absoluteFill} />
                {attachment.type === 'video' ? (
                    <View style={styles.playMark}>
                        <Icon name='play' size={20} color='onPrimary' />
                    </View>
                ) : null}
            </Touchable>
            {isViewerOpen ? <MediaViewer attachment={attachment} onClose={closeViewer} /> : null}
        </>
    );
}

function FilePreview({attachment}: PreviewProps) {
    const styles = useStyles();
    const share = useShareAttachment();
    return (
        <View style={styles.file}>
            <FileCard
                attachment={attachment}
                transfer={{type: 'settled'}}
                isOutgoing={false}
                onPress={() => share.mutate(attachment)}
            />
        </View>
    );
}

export function DraftAttachment({attachment, onRemove}: PreviewProps & {onRemove: () => void}) {
    const styles = useStyles();
    const locale = useLocale();
    return (
        <View style={styles.item}>
            {hasThumbnail(attachment) ? (
                <PicturePreview attachment={attachment} />
            ) : (
                <FilePreview attachment={attachment} />
            )}
            <Touchable
                aria-label={locale.translate('media.remove', {name: getAttachmentName(attachment, locale)})}
                onPress={onRemove}
                style={styles.removeButton}
            >
                <View style={styles.removeMark}>
                    <Icon name='close' size={14} color='inverseText' />
                </View>
            </Touchable>
        </View>
    );
}
