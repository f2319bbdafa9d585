import {THEMES} from './themes';

const MIN_CONTRAST = 4.5;

const BACKGROUNDS_BY_TEXT_COLOR = {
    text: ['surface', 'backdrop', 'incomingBubble', 'outgoingBubble', 'noteBackground'],
    secondaryText: ['surface', 'backdrop', 'tabBar', 'incomingBubble', 'outgoingBubble', 'noteBackground'],
    link: ['surface', 'backdrop', 'tabBar', 'primaryTint', 'incomingBubble', 'outgoingBubble', 'noteBackground'],
    error: ['surface', 'backdrop', 'errorTint'],
    noteText: ['noteBackground'],
    onNoteTag: ['noteTag'],
    onPrimary: ['primary', 'badge', 'successFill', 'warningFill', 'neutralFill'],
    inverseText: ['inverseSurface'],
    inverseLink: ['inverseSurface'],
    unreadLine: ['backdrop'],
};

function getLuminance(hexColor) {
    const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
        const value = Number.parseInt(hex, 16) / 255;
        return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
    const luminances = [firstColor, secondColor].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['light', 'dark'])('gives text a contrast of 4.5 in the %s theme', (scheme) => {
    const {colors} = THEMES[scheme];

    const weakPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
        backgrounds
            .filter((name) => getContrast(colors[text], colors[name]) < MIN_CONTRAST)
            .map((name) => [text, name]),
    );

    expect(weakPairs).toEqual([]);
});
