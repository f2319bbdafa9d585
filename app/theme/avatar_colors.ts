import type {ColorScheme} from './themes';

const HUES = [150, 28, 265, 340, 190, 48, 105, 218, 10, 295];

/** The same `name` always gets the same colours. */
export function getAvatarColors(name: string, scheme: ColorScheme): {background: string; text: string} {
    const codePointSum = Array.from(name).reduce((sum, character) => sum + (character.codePointAt(0) ?? 0), 0);
    const hue = HUES[codePointSum % HUES.length];
    return scheme === 'light'
        ? {background: `hsl(${hue}, 56%, 90%)`, text: `hsl(${hue}, 55%, 26%)`}
        : {background: `hsl(${hue}, 52%, 22%)`, text: `hsl(${hue}, 70%, 84%)`};
}
