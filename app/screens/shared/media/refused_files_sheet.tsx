import {StyleSheet, View} from 'react-native';

import type {RefusedFile} from '@actions/use_draft_attachments';
import {Button} from '@components/button';
import {getAttachmentName} from '@components/media/attachment_display';
import {OptionRow} from '@components/option_row';
import {Sheet} from '@components/sheet';
import {useLocale} from '@i18n/locale_context';
import {GUTTER} from '@theme/dimensions';

type Props = {isOpen: boolean; refusedFiles: RefusedFile[]; onClose: () => void};

const styles = StyleSheet.create({footer: {paddingHorizontal: GUTTER, paddingTop: 16}});

/** Names each file that was left out, with its reason. */
export function RefusedFilesSheet({isOpen, refusedFiles, onClose}: Props) {
    const locale = useLocale();
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={locale.translate('media.notAttached')}>
            {refusedFiles.map(({attachment, error}) => (
                <OptionRow
                    key={attachment.id}
                    icon='file-alert-outline'
                    label={getAttachmentName(attachment, locale)}
                    description={locale.describeError(error)}
                />
            ))}
            <View style={styles.footer}>
                <Button label={locale.translate('common.done')} onPress={onClose} />
            </View>
        </Sheet>
    );
}
