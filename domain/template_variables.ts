const VARIABLE_PATTERN = /\{\{(\d+)\}\}/g;

export function countTemplateVariables(body: string): number {
    return Math.max(0, ...Array.from(body.matchAll(VARIABLE_PATTERN), ([, position]) => Number(position)));
}

/** Replaces `{{n}}` with the nth of `variables`. An empty one stays in the text. */
export function fillTemplate(body: string, variables: readonly string[]): string {
    return body.replace(
        VARIABLE_PATTERN,
        (placeholder, position: string) => variables[Number(position) - 1]?.trim() || placeholder,
    );
}
