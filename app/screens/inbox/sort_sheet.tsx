import {OptionRow} from '@components/option_row';
import {RowGroup} from '@components/row_group';
import {Sheet} from '@components/sheet';
import {useLocale} from '@i18n/locale_context';
import {INBOX_SORTS, type InboxSort} from '@queries/inbox/inbox_view';

type Props = {isOpen: boolean; selectedSort: InboxSort; onSelect: (sort: InboxSort) => void; onClose: () => void};

const SORT_ICONS = {latest: 'sort-variant', waiting: 'clock-outline'} as const;

export function SortSheet({isOpen, selectedSort, onSelect, onClose}: Props) {
    const {translate} = useLocale();
    return (
        <Sheet isOpen={isOpen} title={translate('inbox.sort')} onClose={onClose}>
            <RowGroup>
                {INBOX_SORTS.map((sort) => (
                    <OptionRow
                        key={sort}
                        icon={SORT_ICONS[sort]}
                        label={translate(`inbox.${sort}`)}
                        description={translate(`inbox.${sort}Description`)}
                        isSelected={sort === selectedSort}
                        onPress={() => {
                            onSelect(sort);
                            onClose();
                        }}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
}
