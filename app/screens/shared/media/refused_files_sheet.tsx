import type {RefusedFile} from '@actions/use_draft_attachments';
import {Button} from '@components/button';
import {getAttachmentName} from '@components/media/attachment_display';
import {OptionRow} from '@components/option_row';
import {Sheet} from '@components/sheet';
import {useLocale} from '@i18n/locale_context';

type Props = {isOpen: boolean; refusedFiles: RefusedFile[]; onClose: () => void};

/** Names each file that was left out, with its reason. */
export function RefusedFilesSheet({isOpen, refusedFiles, onClose}: Props) {
    const locale = useLocale();
    return (
        <Sheet
            isOpen={isOpen}
            onClose={onClose}
            title={locale.translate('media.notAttached')}
            footer={<Button label={locale.translate('common.done')} onPress={onClose} />}
        >
            {refusedFiles.map(({attachment, error}) => (
                <OptionRow
                    key={attachment.id}
                    icon='file-alert-outline'
                    label={getAttachmentName(attachment, locale)}
                    description={locale.describeError(error)}
                />
            ))}
        </Sheet>
    );
}
