const UNPAIRED_SURROGATE = /\p{Surrogate}/gu;

/** Replaces each half of a truncated emoji with U+FFFD. Firestore would refuse that string on every attempt. */
export function parseWellFormedJson(text: string): unknown {
    return JSON.parse(text, (_key, value: unknown) =>
        typeof value === 'string' ? value.replace(UNPAIRED_SURROGATE, '\ufffd') : value,
    );
}
