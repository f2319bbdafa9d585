import {getFirstName} from './person_name';

const VARIABLE_PATTERN = /\{\{\s*((?:contact|agent)\.\w+)\s*\}\}/g;

export const SAVED_REPLY_VARIABLES = ['contact.name', 'contact.first_name', 'agent.name', 'agent.first_name'];

/** Replaces the variables of a saved reply or a macro's reply. One that has no value stays in the text. */
export function fillVariables(text: string, names: {contactName: string; agentName: string}): string {
    // A customer whose channel gave no name is listed under a number, which must not be used as a greeting.
    const contactName = /\p{L}/u.test(names.contactName) ? names.contactName : '';
    const values: Record<string, string> = {
        'contact.name': contactName,
        'contact.first_name': getFirstName(contactName),
        'agent.name': names.agentName,
        'agent.first_name': getFirstName(names.agentName),
    };
    return text.replace(VARIABLE_PATTERN, (placeholder, name: string) => values[name] || placeholder);
}

/** Returns the names of the variables that `text` still holds. */
export function findVariables(text: string): string[] {
    return Array.from(text.matchAll(VARIABLE_PATTERN), ([, name = '']) => name);
}
