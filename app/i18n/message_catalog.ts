type EnglishPlural = Record<'one' | 'other', string>;
type ArabicPlural = Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;

/** Both languages stand side by side, so neither can lack a key or a plural form. `%{name}` is a parameter. */
export type MessageEntry = {en: string; ar: string} | {en: EnglishPlural; ar: ArabicPlural};

export type MessageCatalog = Record<string, MessageEntry>;
