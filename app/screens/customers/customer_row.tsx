import {memo} from 'react';

import {Avatar} from '@components/avatar';
import {HighlightedText} from '@components/highlighted_text';
import {ListRow} from '@components/list_row';
import type {Contact} from '@domain/contact';
import {formatPhoneNumber} from '@domain/phone_number';
import {findMatchRanges} from '@domain/search_text';
import {joinDetails} from '@i18n/format_details';
import {useLocale} from '@i18n/locale_context';
import {isolateText} from '@utils/isolate_text';

type Props = {contact: Contact; query: string; onPress: (contactId: string) => void};

/** Shows why the contact matched `query` where its name does not; otherwise the most useful details. */
function selectDetails({name, phone, email, company, location}: Contact, query: string) {
    const formattedPhone = phone && formatPhoneNumber(phone);
    const hasMatch = (text: string | null) => query !== '' && text !== null && findMatchRanges(text, query).length > 0;
    const matchingDetail = hasMatch(name) ? undefined : [formattedPhone, company, email].find(hasMatch);
    return matchingDetail ? [matchingDetail] : [formattedPhone ?? email, company ?? location];
}

export const CustomerRow = memo(function CustomerRow({contact, query, onPress}: Props) {
    const locale = useLocale();
    const details = joinDetails(selectDetails(contact, query), locale);
    return (
        <ListRow
            leading={<Avatar name={contact.name} size={40} />}
            title={
                <HighlightedText
                    text={isolateText(contact.name, locale.direction)}
                    query={query}
                    weight='medium'
                    color='title'
                />
            }
            subtitle={
                <HighlightedText
                    text={details || locale.translate('customers.noDetails')}
                    query={details ? query : ''}
                    size={14}
                    color='secondaryText'
                    direction={locale.direction}
                />
            }
            onPress={() => onPress(contact.id)}
        />
    );
});
