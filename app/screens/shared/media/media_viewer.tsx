import {Image} from 'expo-image';
import {useCallback, useEffect, useState, type ComponentProps} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useShareAttachment} from '@actions/use_share_attachment';
import {getAttachmentName} from '@components/media/attachment_display';
import {ScreenOverlay} from '@components/media/screen_overlay';
import {ViewerFrame} from '@components/media/viewer_frame';
import {ZoomableView} from '@components/media/zoomable_view';
import {useCoverBackground} from '@components/modal_background';
import {useLocale} from '@i18n/locale_context';
import {usePictureSource, usePlaybackUri, type ShownAttachment} from '@queries/attachment_uris';
import {useServices} from '@services/services_context';
import {HEADER_HEIGHT} from '@theme/dimensions';
import {useBackKey} from '@utils/use_back_key';

import {useCallGuard} from './use_call_guard';
import {useOnBlur} from './use_on_blur';
import {usePlayback} from './use_playback';

/** `onClose` must be stable. */
type Props = {attachment: ShownAttachment; onClose: () => void};

type LoadState = ComponentProps<typeof ViewerFrame>['state'];

/** The frame's props, and the setter through which the picture or the player reports. */
function useViewerFrame({attachment, onClose}: Props, uriQuery: {isError: boolean; refetch: () => unknown}) {
    const locale = useLocale();
    const share = useShareAttachment();
    const [loadState, setLoadState] = useState<LoadState>('loading');
    const frameProps = {
        title: getAttachmentName(attachment, locale),
        state: uriQuery.isError ? 'failed' : loadState,
        isSharing: share.isPending,
        onShare: () => share.mutate(attachment),
        onRetry() {
            setLoadState('loading');
            uriQuery.refetch();
        },
        onClose,
    };
    return {frameProps, setLoadState};
}

function PhotoViewer(props: Props) {
    const query = usePictureSource(props.attachment);
    const {frameProps, setLoadState} = useViewerFrame(props, query);
    const [aspectRatio, setAspectRatio] = useState(1);
    return (
        <ViewerFrame {...frameProps}>
            <ZoomableView aspectRatio={aspectRatio} onDismiss={props.onClose}>
                <Image
                    source={query.data}
                    contentFit='contain'
                    allowDownscaling={false}
                    style={StyleSheet.absoluteFill}
                    onLoad={({source}) => {
                        setAspectRatio(source.width / source.height);
                        setLoadState('ready');
                    }}
                    onError={() => setLoadState('failed')}
                />
            </ZoomableView>
        </ViewerFrame>
    );
}

function VideoViewer(props: Props) {
    const {VideoPlayer} = useServices().media;
    const insets = useSafeAreaInsets();
    const {stopPlayback} = usePlayback();
    const query = usePlaybackUri(props.attachment);
    const {frameProps, setLoadState} = useViewerFrame(props, query);
    const handleReady = useCallback(() => setLoadState('ready'), [setLoadState]);
    const {onClose} = props;
    const checkAudioAvailable = useCallGuard(onClose);

    useEffect(() => (checkAudioAvailable() ? stopPlayback() : onClose()), [checkAudioAvailable, stopPlayback, onClose]);

    return (
        <ViewerFrame {...frameProps}>
            {/* The system's controls must stay clear of the header and the home indicator. */}
            <View style={[StyleSheet.absoluteFill, {top: insets.top + HEADER_HEIGHT, bottom: insets.bottom}]}>
                {query.data ? (
                    <VideoPlayer uri={query.data} onReady={handleReady} onError={() => setLoadState('failed')} />
                ) : null}
            </View>
        </ViewerFrame>
    );
}

/** Shows a photo or a video over the whole screen for as long as it is mounted. */
export function MediaViewer(props: Props) {
    useBackKey(true, props.onClose);
    useCoverBackground(true);
    useOnBlur(props.onClose);
    useEffect(() => Keyboard.dismiss(), []);
    return (
        <ScreenOverlay>
            {props.attachment.type === 'video' ? <VideoViewer {...props} /> : <PhotoViewer {...props} />}
        </ScreenOverlay>
    );
}
