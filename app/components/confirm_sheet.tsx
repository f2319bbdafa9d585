import {StyleSheet, View} from 'react-native';

import {useLocale} from '@i18n/locale_context';
import {GUTTER} from '@theme/dimensions';

import {Button} from './button';
import {Sheet} from './sheet';
import {Text} from './text';

type Props = {
    isOpen: boolean;
    onClose: () => void;
    title: string;
    body: string;
    confirmLabel: string;
    isDestructive?: boolean;
    onConfirm: () => void;
};

const styles = StyleSheet.create({
    content: {gap: 8, paddingHorizontal: GUTTER},
    body: {marginBottom: 12},
});

/** A question, or an explanation with a next step. Confirming also closes it. */
export function ConfirmSheet({isOpen, onClose, title, body, confirmLabel, isDestructive, onConfirm}: Props) {
    const {translate} = useLocale();
    return (
        <Sheet isOpen={isOpen} onClose={onClose} title={title}>
            <View style={styles.content}>
                <Text style={styles.body}>{body}</Text>
                <Button
                    variant={isDestructive ? 'destructive' : 'primary'}
                    label={confirmLabel}
                    onPress={() => {
                        onClose();
                        onConfirm();
                    }}
                />
                <Button variant='text' label={translate('common.cancel')} onPress={onClose} />
            </View>
        </Sheet>
    );
}
