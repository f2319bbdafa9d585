import {array, object, string} from 'yup';

import type {Conversation} from '@domain/conversation';
import {DomainError} from '@domain/errors';
import type {Message} from '@domain/message';
import {assertTextFits} from '@domain/message_limits';
import {countTemplateVariables, fillTemplate, normalizeTemplateVariable} from '@domain/template_variables';
import type {Template} from '@domain/workspace';

import {documentIdSchema} from '../callable';
import {getCollection, type WorkspaceDatabase} from '../collections';

const MAX_TEMPLATE_VARIABLE_COUNT = 100;

export const templateSelectionSchema = object({
    template_id: documentIdSchema,
    variables: array(string().defined()).required().max(MAX_TEMPLATE_VARIABLE_COUNT),
});

export async function getTemplate(database: WorkspaceDatabase, templateId: string): Promise<Template> {
    const template = (await getCollection(database, 'templates').doc(templateId).get()).data();
    if (!template) {
        throw new DomainError('template_refused', `templates has no document with id (${templateId})`);
    }
    return template;
}

export function buildTemplateFields(
    conversation: Conversation,
    template: Template,
    typedVariables: readonly string[],
): Pick<Message, 'body' | 'content'> {
    if (conversation.channel !== 'whatsapp' || template.channel_id !== conversation.channel_id) {
        throw new DomainError(
            'template_refused',
            `template (${template.id}) is not approved on channel (${conversation.channel_id})`,
        );
    }
    const variableCount = countTemplateVariables(template.body);
    const variables = typedVariables.slice(0, variableCount).map(normalizeTemplateVariable);
    if (variables.length < variableCount || variables.includes('')) {
        throw new DomainError('unfilled_variable', `template (${template.id}) needs ${variableCount} variables`);
    }
    const body = fillTemplate(template.body, variables);
    assertTextFits(body, conversation.channel);
    return {body, content: {type: 'template', name: template.name, language: template.language, variables}};
}
