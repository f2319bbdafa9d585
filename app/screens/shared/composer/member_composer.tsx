import {useIsFocused} from '@react-navigation/native';

import {Composer} from '@components/composer/composer';
import {ComposerNotice} from '@components/composer/composer_notice';
import {InputRow} from '@components/composer/input_row';
import {TextStatus} from '@components/composer/text_status';
import type {Agent} from '@domain/agent';
import {getFirstName} from '@domain/person_name';
import {useLocale} from '@i18n/locale_context';
import {hasContent} from '@outbox/drafts';
import type {ThreadReference} from '@outbox/outbox_message';
import {useDraft, useDrafts} from '@outbox/use_drafts';

import {validateText} from './draft_messages';
import {useSendDraft} from './use_send_draft';

export function MemberComposer({member}: {member: Agent}) {
    const {translate} = useLocale();
    const isScreenFocused = useIsFocused();
    const thread: ThreadReference = {type: 'member', id: member.id};
    const drafts = useDrafts();
    const content = useDraft(thread).reply;
    const {sendDraft} = useSendDraft({thread, mode: 'reply', destination: 'internal'});
    const {isValid, ...textStatus} = validateText(content.text, 'internal');

    if (!member.is_active) {
        return (
            <Composer isScreenFocused={isScreenFocused}>
                <ComposerNotice icon='account-off-outline' message={translate('errors.member_unavailable')} />
            </Composer>
        );
    }
    return (
        <Composer isScreenFocused={isScreenFocused}>
            <TextStatus {...textStatus} />
            <InputRow
                inputProps={{
                    value: content.text,
                    placeholder: translate('composer.memberPlaceholder', {name: getFirstName(member.name)}),
                    onChangeText: (text) => drafts.updateContent(thread, 'reply', {text}),
                }}
                canSend={isValid && hasContent(content)}
                onSend={sendDraft}
            />
        </Composer>
    );
}
