const VARIABLE_PATTERN = /\{\{(\d+)\}\}/g;

export function countTemplateVariables(body: string): number {
    return Math.max(0, ...Array.from(body.matchAll(VARIABLE_PATTERN), ([, position]) => Number(position)));
}

/** WhatsApp refuses a variable that holds a line break, a tab or a run of spaces. */
export function normalizeTemplateVariable(value: string): string {
    return value.replace(/\s+/g, ' ').trim();
}

/** Replaces `{{n}}` with the nth of `variables`. An empty one stays in the text. */
export function fillTemplate(body: string, variables: readonly string[]): string {
    return body.replace(
        VARIABLE_PATTERN,
        (placeholder, position: string) =>
            normalizeTemplateVariable(variables[Number(position) - 1] ?? '') || placeholder,
    );
}
