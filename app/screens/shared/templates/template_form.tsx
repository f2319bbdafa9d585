import {useRef} from 'react';
import {View} from 'react-native';

import {Button} from '@components/button';
import {Chip} from '@components/chip';
import {InlineError} from '@components/inline_error';
import {Text} from '@components/text';
import {TextField} from '@components/text_field';
import type {TextInputHandle} from '@components/text_input';
import {getFirstName} from '@domain/person_name';
import {getTextDirection} from '@domain/text_direction';
import type {Template} from '@domain/workspace';
import {useLocale} from '@i18n/locale_context';
import {GUTTER, RADII} from '@theme/dimensions';
import {createStylesHook} from '@theme/theme_context';

import {TemplateBody} from './template_body';
import type {TemplateFormState} from './use_template_form';

type Props = {form: TemplateFormState; template: Template; contactName: string; isSending?: boolean};

const useStyles = createStylesHook(({colors}) => ({
    form: {gap: 20, paddingHorizontal: GUTTER},
    preview: {gap: 6, padding: 12, borderRadius: RADII.card, backgroundColor: colors.backdrop},
    bubble: {
        alignSelf: 'flex-end',
        paddingHorizontal: 12,
        paddingVertical: 8,
        borderRadius: RADII.card,
        borderTopEndRadius: RADII.tag,
        backgroundColor: colors.outgoingBubble,
    },
}));

export function TemplateForm({form, template, contactName, isSending}: Props) {
    const styles = useStyles();
    const {translate} = useLocale();
    const inputsRef = useRef<(TextInputHandle | null)[]>([]);
    const firstName = getFirstName(contactName);
    // A customer whose channel gave no name is listed under a number.
    const hasName = getTextDirection(firstName) !== null;

    function renderField(value: string, index: number) {
        const isLast = index === form.variables.length - 1;
        const setValue = (text: string) => form.setVariable(template.id, index, text);
        const offersName = hasName && index === 0 && value === '';
        return (
            <TextField
                key={index}
                ref={(input) => {
                    inputsRef.current[index] = input;
                }}
                label={translate('composer.templateVariable', {variable: `{{${index + 1}}}`})}
                value={value}
                error={form.isVariableMissing(index) ? translate('composer.templateVariableRequired') : undefined}
                enterKeyHint={isLast ? 'done' : 'next'}
                submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                trailing={offersName && <Chip icon='plus' label={firstName} onPress={() => setValue(firstName)} />}
                onChangeText={setValue}
                onSubmitEditing={() => inputsRef.current[index + 1]?.focus()}
            />
        );
    }

    return (
        <View style={styles.form}>
            <View style={styles.preview}>
                <Text size={12} weight='medium' color='secondaryText' numberOfLines={1}>
                    {translate('composer.templatePreview', {name: contactName})}
                </Text>
                <View style={styles.bubble}>
                    <TemplateBody body={template.body} variables={form.variables} size={15} color='title' />
                </View>
            </View>
            {form.variables.map(renderField)}
            {form.isTooLong ? <InlineError message={translate('composer.overLimit')} /> : null}
            <Button
                icon='send'
                label={translate('composer.sendTemplate')}
                isBusy={isSending}
                onPress={form.submitForm}
            />
        </View>
    );
}
