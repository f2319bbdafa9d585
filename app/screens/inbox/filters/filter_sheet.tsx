import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@components/button';
import {Sheet} from '@components/sheet';
import {useLocale} from '@i18n/locale_context';
import {DEFAULT_FILTERS, type InboxFilters} from '@queries/inbox/inbox_view';
import {GUTTER} from '@theme/dimensions';

import {AssigneeFilterPage} from './assignee_filter_page';
import type {FilterPageProps} from './filter_page_props';
import {LabelFilterPage} from './label_filter_page';
import {MainFilterPage} from './main_filter_page';

type Props = FilterPageProps & {isOpen: boolean; onClose: () => void};

const styles = StyleSheet.create({footer: {paddingHorizontal: GUTTER, paddingTop: 12}});

/** A choice applies at once, so the list is ready when the sheet closes, however it is closed. */
export function FilterSheet({isOpen, onClose, view, onChangeFilters}: Props) {
    const {translate} = useLocale();
    const [page, setPage] = useState<'filter' | 'label' | 'assignee'>('filter');
    const [wasOpen, setWasOpen] = useState(isOpen);
    if (isOpen !== wasOpen) {
        setWasOpen(isOpen);
        if (isOpen) {
            setPage('filter');
        }
    }

    function selectAssignee(changes: Partial<InboxFilters>): void {
        onChangeFilters(changes);
        setPage('filter');
    }

    const isMainPage = page === 'filter';
    const resetButton = (
        <Button variant='text' label={translate('inbox.reset')} onPress={() => onChangeFilters(DEFAULT_FILTERS)} />
    );
    return (
        <Sheet
            isOpen={isOpen}
            title={translate(`inbox.${page}`)}
            headerAction={isMainPage ? resetButton : null}
            onBack={isMainPage ? undefined : () => setPage('filter')}
            onClose={onClose}
        >
            {isMainPage ? <MainFilterPage view={view} onChangeFilters={onChangeFilters} onOpenPage={setPage} /> : null}
            {page === 'label' ? <LabelFilterPage view={view} onChangeFilters={onChangeFilters} /> : null}
            {page === 'assignee' ? (
                <AssigneeFilterPage view={view} onChangeFilters={selectAssignee} />
            ) : (
                <View style={styles.footer}>
                    <Button label={translate('inbox.showConversations')} onPress={onClose} />
                </View>
            )}
        </Sheet>
    );
}
