import {useState} from 'react';

import {useAttachFiles} from '@actions/use_draft_attachments';
import {PermissionSheet} from '@components/media/permission_sheet';
import {RING_TARGET_STYLE, RingIcon} from '@components/media/ring_icon';
import {Touchable} from '@components/touchable';
import type {MessageKind} from '@domain/message';
import type {Destination} from '@domain/message_limits';
import {useLocale} from '@i18n/locale_context';
import type {ThreadReference} from '@outbox/outbox_message';
import type {PickSource} from '@services/media';

import {AttachSheet} from './attach_sheet';
import {RefusedFilesSheet} from './refused_files_sheet';

type Props = {thread: ThreadReference; mode: MessageKind; destination: Destination};

export function AttachButton({thread, mode, destination}: Props) {
    const {translate} = useLocale();
    const attachFiles = useAttachFiles(thread);
    const [openSheet, setOpenSheet] = useState<'sources' | 'permission' | 'refused_files' | null>(null);
    const closeSheet = () => setOpenSheet(null);

    const handleSelect = (source: PickSource) => {
        closeSheet();
        attachFiles.mutate(
            {source, mode, destination},
            {
                onSuccess({isPermissionDenied, refusedFiles}) {
                    if (isPermissionDenied) {
                        setOpenSheet('permission');
                    } else if (refusedFiles.length > 0) {
                        setOpenSheet('refused_files');
                    }
                },
            },
        );
    };

    return (
        <>
            <Touchable
                aria-label={translate('media.attach')}
                disabled={attachFiles.isPending}
                onPress={() => setOpenSheet('sources')}
                style={RING_TARGET_STYLE}
            >
                <RingIcon name='plus' />
            </Touchable>
            <AttachSheet isOpen={openSheet === 'sources'} onClose={closeSheet} onSelect={handleSelect} />
            <PermissionSheet permission='camera' isOpen={openSheet === 'permission'} onClose={closeSheet} />
            <RefusedFilesSheet
                isOpen={openSheet === 'refused_files'}
                refusedFiles={attachFiles.data?.refusedFiles ?? []}
                onClose={closeSheet}
            />
        </>
    );
}
