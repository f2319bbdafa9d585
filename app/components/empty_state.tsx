import {useState} from 'react';
import {ScrollView, StyleSheet, View, type ScrollViewProps} from 'react-native';

import {useLocale} from '@i18n/locale_context';

import {Button} from './button';
import type {IconName} from './icon';
import {Illustration} from './illustration';
import {Text} from './text';

type Props = {
    icon: IconName;
    title: string;
    body?: string;
    action?: {label: string; onPress: () => void};
    isError?: boolean;
    refreshControl?: ScrollViewProps['refreshControl'];
};

/** The least height that the illustration and the title need, and what the other parts add to it. */
const MIN_HEIGHTS = {base: 210, body: 30, action: 66};

const styles = StyleSheet.create({
    content: {flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24},
    illustration: {marginBottom: 16},
    body: {maxWidth: 320},
    action: {minWidth: 140, marginTop: 12},
});

/** Fills its parent with an empty, error or no-access state. */
export function EmptyState({icon, title, body, action, isError, refreshControl}: Props) {
    // Above a small phone's keyboard, the illustration would push the text and the button out of view.
    const [hasIllustration, setHasIllustration] = useState(true);
    const minHeight = MIN_HEIGHTS.base + (body ? MIN_HEIGHTS.body : 0) + (action ? MIN_HEIGHTS.action : 0);
    return (
        <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps='handled'
            refreshControl={refreshControl}
            onLayout={({nativeEvent}) => setHasIllustration(nativeEvent.layout.height >= minHeight)}
        >
            {hasIllustration ? (
                <View style={styles.illustration}>
                    <Illustration icon={icon} isError={isError} />
                </View>
            ) : null}
            <Text role='heading' size={20} weight='semibold' color='title' align='center'>
                {title}
            </Text>
            {body ? (
                <Text color='secondaryText' align='center' style={styles.body}>
                    {body}
                </Text>
            ) : null}
            {action ? (
                <View style={styles.action}>
                    <Button {...action} />
                </View>
            ) : null}
        </ScrollView>
    );
}

/** For a screen that is offline and has nothing stored to show. */
export function OfflineState() {
    const {translate} = useLocale();
    return (
        <EmptyState
            icon='cloud-off-outline'
            title={translate('common.offlineTitle')}
            body={translate('common.offlineBody')}
        />
    );
}

/** For a read that failed. */
export function ErrorState({error, onRetry}: {error: unknown; onRetry: () => void}) {
    const {translate, describeError} = useLocale();
    return (
        <EmptyState
            isError
            icon='alert-circle-outline'
            title={translate('common.loadFailed')}
            body={describeError(error)}
            action={{label: translate('common.retry'), onPress: onRetry}}
        />
    );
}
