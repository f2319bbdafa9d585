import {StyleSheet, View} from 'react-native';

import {useCopyText} from '@actions/use_copy_text';
import {Icon} from '@components/icon';
import {Card} from '@components/row_group';
import {Text} from '@components/text';
import {Touchable} from '@components/touchable';
import type {Contact} from '@domain/contact';
import {formatPhoneNumber} from '@domain/phone_number';
import {useLocale} from '@i18n/locale_context';
import {GUTTER} from '@theme/dimensions';
import {isolateText} from '@utils/isolate_text';

type DetailName = (typeof DETAIL_NAMES)[number];

type RowProps = {name: DetailName; value: string | null; onEdit: () => void};

const DETAIL_NAMES = ['phone', 'email', 'company', 'location'] as const;

const styles = StyleSheet.create({
    row: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
    },
    // A value that does not fit beside its label moves below it.
    texts: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    value: {maxWidth: '100%'},
});

/** Copies its value, or opens the form when it has none. The value wraps, because it is read out to customers. */
function DetailRow({name, value, onEdit}: RowProps) {
    const {translate, direction} = useLocale();
    const copyText = useCopyText();
    const label = translate(`customers.${name}`);
    const shownValue = value && name === 'phone' ? formatPhoneNumber(value) : value;

    return (
        <Touchable
            feedback='highlight'
            aria-label={`${label}, ${shownValue ?? translate('customers.add')}`}
            accessibilityHint={value ? translate('common.copy') : undefined}
            onPress={value ? () => copyText(value) : onEdit}
            style={styles.row}
        >
            <View style={styles.texts}>
                <Text color='title'>{label}</Text>
                <Text size={14} color={value ? 'secondaryText' : 'link'} style={styles.value}>
                    {shownValue ? isolateText(shownValue, direction) : translate('customers.add')}
                </Text>
            </View>
            <Icon name={value ? 'content-copy' : 'plus'} size={16} color={value ? 'outline' : 'link'} />
        </Touchable>
    );
}

export function CustomerDetails({contact, onEdit}: {contact: Contact; onEdit: () => void}) {
    return (
        <Card dividerInset={GUTTER}>
            {DETAIL_NAMES.map((name) => (
                <DetailRow key={name} name={name} value={contact[name]} onEdit={onEdit} />
            ))}
        </Card>
    );
}
