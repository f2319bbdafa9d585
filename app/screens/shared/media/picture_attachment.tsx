import {useCallback, useState} from 'react';

import type {TransferState} from '@components/media/attachment_display';
import {MediaThumbnail} from '@components/media/media_thumbnail';
import {usePictureSource, type ShownAttachment} from '@queries/attachment_uris';

import {MediaViewer} from './media_viewer';

type Props = {
    attachment: ShownAttachment;
    transfer: TransferState;
    isAvailable: boolean;
    isSticker?: boolean;
    onLongPress?: () => void;
};

/** A photo or a video. A tap opens the viewer, or loads a broken photo again. */
export function PictureAttachment({isAvailable, ...props}: Props) {
    const {attachment} = props;
    const {data: source, isError, refetch} = usePictureSource(attachment);
    const [failedUri, setFailedUri] = useState<string>();
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    const closeViewer = useCallback(() => setIsViewerOpen(false), []);
    const hasFailed = source ? source.uri === failedUri : isError;

    const handlePress = () => {
        if (hasFailed && attachment.type === 'image') {
            setFailedUri(undefined);
            void refetch();
        } else {
            setIsViewerOpen(true);
        }
    };

    return (
        <>
            <MediaThumbnail
                {...props}
                source={source}
                hasFailed={hasFailed}
                onError={() => setFailedUri(source?.uri)}
                onPress={isAvailable ? handlePress : undefined}
            />
            {isViewerOpen ? <MediaViewer attachment={attachment} onClose={closeViewer} /> : null}
        </>
    );
}
