import {ScrollView, StyleSheet, View} from 'react-native';

import {EmptyState} from '@components/empty_state';
import {SectionTitle} from '@components/section_title';
import {useLocale} from '@i18n/locale_context';

import {UnsentCard} from './unsent_card';
import {useUnsentItems} from './use_unsent_items';

type Props = {conversationId: string; onBack: () => void};

const styles = StyleSheet.create({content: {paddingBottom: 12}});

/** For a conversation that was deleted, or that the agent may no longer read. Unsent text stays reachable. */
export function UnavailableConversation({conversationId, onBack}: Props) {
    const {translate} = useLocale();
    const unsentItems = useUnsentItems(conversationId);
    const explanation = {
        icon: 'eye-off-outline',
        title: translate('errors.conversation_unavailable'),
        body: translate('conversation.unavailableBody'),
    } as const;

    if (unsentItems.length === 0) {
        return <EmptyState {...explanation} action={{label: translate('conversation.goBack'), onPress: onBack}} />;
    }
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <View>
                <EmptyState {...explanation} />
            </View>
            <SectionTitle isAboveCard title={translate('conversation.unsentTitle')} />
            {unsentItems.map((item) => (
                <UnsentCard key={item.id} item={item} />
            ))}
        </ScrollView>
    );
}
