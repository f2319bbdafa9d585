import {useShareAttachment} from '@actions/use_share_attachment';
import {hasThumbnail, type TransferState} from '@components/media/attachment_display';
import {FileCard} from '@components/media/file_card';
import {useUploadProgress} from '@outbox/use_outbox';
import type {ShownAttachment} from '@queries/attachment_uris';

import {AudioAttachment} from './audio_attachment';
import {PictureAttachment} from './picture_attachment';

type Props = {
    attachment: ShownAttachment;
    clientId: string;
    isOutgoing: boolean;
    isSticker?: boolean;
    onLongPress?: () => void;
};

const TRANSFER_TYPES = {stored: 'settled', pending: 'receiving', failed: 'unavailable'} as const;

function getTransferState(attachment: ShownAttachment, uploadFraction: number | undefined): TransferState {
    if ('state' in attachment) {
        return {type: TRANSFER_TYPES[attachment.state]};
    }
    return uploadFraction === undefined ? {type: 'settled'} : {type: 'uploading', fraction: uploadFraction};
}

/** A message's picture, video, voice note or file, without a bubble. */
export function AttachmentView({attachment, clientId, isOutgoing, isSticker, onLongPress}: Props) {
    const uploadFraction = useUploadProgress(clientId);
    const share = useShareAttachment();
    const transfer = getTransferState(attachment, uploadFraction);
    const isAvailable = transfer.type === 'settled' || transfer.type === 'uploading';
    const commonProps = {attachment, onLongPress};

    if (hasThumbnail(attachment)) {
        return (
            <PictureAttachment {...commonProps} transfer={transfer} isAvailable={isAvailable} isSticker={isSticker} />
        );
    }
    if (attachment.type === 'audio' && isAvailable) {
        return <AudioAttachment {...commonProps} uploadFraction={uploadFraction} isOutgoing={isOutgoing} />;
    }
    return (
        <FileCard
            {...commonProps}
            transfer={transfer}
            isOutgoing={isOutgoing}
            isOpening={share.isPending}
            onPress={isAvailable && !share.isPending ? () => share.mutate(attachment) : undefined}
        />
    );
}
