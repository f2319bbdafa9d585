import type {ColorScheme} from './themes';

const HUES = [150, 28, 265, 340, 190, 48, 105, 218, 10, 295];

function hashText(text: string): number {
    return Array.from(text).reduce((hash, character) => (hash * 31 + (character.codePointAt(0) ?? 0)) % 65_521, 0);
}

/** The same `name` always gets the same colours. */
export function getAvatarColors(name: string, scheme: ColorScheme): {background: string; text: string} {
    const hue = HUES[hashText(name) % HUES.length];
    return scheme === 'light'
        ? {background: `hsl(${hue}, 56%, 90%)`, text: `hsl(${hue}, 55%, 26%)`}
        : {background: `hsl(${hue}, 52%, 22%)`, text: `hsl(${hue}, 70%, 84%)`};
}
