import {useFormik} from 'formik';
import {useEffect, useEffectEvent, useRef} from 'react';

import type {TemplateSelection} from '@domain/callables';
import {measureText} from '@domain/message_limits';
import {countTemplateVariables, fillTemplate, normalizeTemplateVariable} from '@domain/template_variables';
import type {Template} from '@domain/workspace';

type Options = {isOpen: boolean; onClose: () => void; onSend: (selection: TemplateSelection, body: string) => void};

type Values = {template: Template | null; variablesByTemplateId: Record<string, string[]>};

export type TemplateFormState = ReturnType<typeof useTemplateForm>;

const INITIAL_VALUES: Values = {template: null, variablesByTemplateId: {}};

function getVariables({template, variablesByTemplateId}: Values): string[] {
    if (!template) {
        return [];
    }
    return variablesByTemplateId[template.id] ?? Array.from({length: countTemplateVariables(template.body)}, () => '');
}

/** What was typed survives going back and dismissing the sheet. After a send, the sheet opens empty again. */
export function useTemplateForm({isOpen, onClose, onSend}: Options) {
    const wasDismissedRef = useRef(false);
    const formik = useFormik<Values>({initialValues: INITIAL_VALUES, onSubmit: () => submitTemplate()});
    const {template, variablesByTemplateId} = formik.values;
    const variables = getVariables(formik.values);
    const normalizedVariables = variables.map(normalizeTemplateVariable);
    const body = template ? fillTemplate(template.body, variables) : '';
    const {length, limit} = measureText(body, 'whatsapp');
    const isTooLong = length > limit;

    function submitTemplate(): void {
        // The button can still be pressed while the sheet slides out.
        if (isOpen && template && !isTooLong && !normalizedVariables.includes('')) {
            onSend({template_id: template.id, variables: normalizedVariables}, body);
        }
    }

    const prepareForm = useEffectEvent(() => {
        if (!wasDismissedRef.current) {
            formik.resetForm();
        }
        wasDismissedRef.current = false;
    });
    useEffect(() => {
        if (isOpen) {
            prepareForm();
        }
    }, [isOpen]);

    return {
        template,
        variables,
        isTooLong,
        isVariableMissing: (index: number) => formik.submitCount > 0 && normalizedVariables[index] === '',
        submitForm: () => formik.handleSubmit(),

        selectTemplate: (selectedTemplate: Template | null) => {
            const values = {template: selectedTemplate, variablesByTemplateId};
            formik.setFormikState((state) => ({...state, values, submitCount: 0}));
        },

        setVariable: (templateId: string, index: number, text: string) => {
            const editedVariables = variables.map((value, valueIndex) => (valueIndex === index ? text : value));
            void formik.setValues({
                template,
                variablesByTemplateId: {...variablesByTemplateId, [templateId]: editedVariables},
            });
        },

        dismissForm: () => {
            wasDismissedRef.current = true;
            onClose();
        },
    };
}
