import {formatTemplateName} from '@components/message_list/template_name';
import {Sheet} from '@components/sheet';
import type {TemplateSelection} from '@domain/callables';
import {useLocale} from '@i18n/locale_context';

import {TemplateForm} from './template_form';
import {TemplateList} from './template_list';
import {useTemplateForm} from './use_template_form';

type Props = {
    isOpen: boolean;
    onClose: () => void;
    contactName: string;
    /** Null offers the templates of every WhatsApp number. */
    channelId: string | null;
    isSending?: boolean;
    /** The caller closes the sheet once the template is sent. */
    onSend: (selection: TemplateSelection, body: string) => void;
};

export function TemplateSheet({isOpen, onClose, contactName, channelId, isSending, onSend}: Props) {
    const {translate} = useLocale();
    const form = useTemplateForm({isOpen, onClose, onSend});
    const {template} = form;
    return (
        <Sheet
            hasTextInput
            isOpen={isOpen}
            title={template ? formatTemplateName(template) : translate('composer.templatesTitle')}
            onBack={template ? () => form.selectTemplate(null) : undefined}
            onClose={form.dismissForm}
        >
            {template ? (
                <TemplateForm form={form} template={template} contactName={contactName} isSending={isSending} />
            ) : (
                <TemplateList channelId={channelId} onSelect={form.selectTemplate} />
            )}
        </Sheet>
    );
}
