type Mention = {name: string; start: number};

const WORD_CHARACTER = /[\p{L}\p{N}]/u;

/** Finds each `@name` in `text`; `start` is the index of the `@`. Where one name begins with another, the longer wins. */
export function findMentions(text: string, names: string[]): Mention[] {
    const longestFirstNames = [...names].sort((first, second) => second.length - first.length);
    return Array.from(text.matchAll(/@/g)).flatMap(({index: start}) => {
        const isInsideAddress = /\w/.test(text.charAt(start - 1));
        const name = longestFirstNames.find(
            (candidate) =>
                text.startsWith(candidate, start + 1) &&
                !WORD_CHARACTER.test(text.charAt(start + 1 + candidate.length)),
        );
        return name === undefined || isInsideAddress ? [] : [{name, start}];
    });
}
