import {useCallback, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {ScreenProps} from '@app/routes';
import {BackButton} from '@components/header_bar';
import {Screen} from '@components/screen';
import {SearchField} from '@components/search_field';
import type {SearchHit} from '@domain/callables';
import {useLocale} from '@i18n/locale_context';
import {useConversationSearch} from '@queries/search';
import {SearchState} from '@screens/shared/search/search_state';
import {GUTTER, HEADER_HEIGHT} from '@theme/dimensions';

import {SearchResults} from './search_results';

const styles = StyleSheet.create({
    header: {minHeight: HEADER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER},
    field: {flex: 1},
});

export function SearchScreen({navigation}: ScreenProps<'Search'>) {
    const {translate} = useLocale();
    const [text, setText] = useState('');
    const search = useConversationSearch(text);

    const openHit = useCallback(
        ({conversation, message}: SearchHit) => {
            Keyboard.dismiss();
            navigation.navigate('Conversation', {conversationId: conversation.id, sequence: message?.sequence});
        },
        [navigation],
    );

    const header = (
        <View style={styles.header}>
            <BackButton onPress={() => navigation.goBack()} />
            <View style={styles.field}>
                <SearchField autoFocus placeholder={translate('inbox.search')} value={text} onChangeText={setText} />
            </View>
        </View>
    );
    return (
        <Screen header={header}>
            <SearchState search={search} hint={translate('search.hint')}>
                <SearchResults search={search} onOpenHit={openHit} />
            </SearchState>
        </Screen>
    );
}
