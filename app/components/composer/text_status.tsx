import {StyleSheet, View} from 'react-native';

import {useLocale} from '@i18n/locale_context';

import {InlineError} from '../inline_error';
import {Text} from '../text';

type Props = {length: number; limit: number; unfilledVariable: string | undefined};

/** The counter appears once the text has reached this share of the limit. */
const WARNING_RATIO = 0.8;

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingBottom: 6},
    message: {flex: 1},
});

/** Says why the text cannot be sent, or that it is close to the limit. Otherwise it renders nothing. */
export function TextStatus({length, limit, unfilledVariable}: Props) {
    const {translate} = useLocale();
    const isNearLimit = length >= WARNING_RATIO * limit;
    const isOverLimit = length > limit;
    const variableError =
        unfilledVariable && translate('composer.unfilledVariable', {variable: `{{${unfilledVariable}}}`});
    const error = isOverLimit ? translate('composer.overLimit') : variableError;
    if (!error && !isNearLimit) {
        return null;
    }
    return (
        <View style={styles.row}>
            <View style={styles.message}>
                {error ? (
                    <InlineError message={error} />
                ) : (
                    <Text size={14} color='secondaryText'>
                        {translate('composer.nearLimit')}
                    </Text>
                )}
            </View>
            {isNearLimit ? (
                <Text size={12} weight='medium' color={isOverLimit ? 'error' : 'secondaryText'} direction='ltr'>
                    {`${length}/${limit}`}
                </Text>
            ) : null}
        </View>
    );
}
