export type ColorScheme = 'light' | 'dark';

const SHARED_COLORS = {
    onPrimary: '#ffffff',
    badge: '#c43c40',
    online: '#3db887',
    busy: '#d24b4e',
    whatsapp: '#1da851',
    messenger: '#0a7cff',
    instagram: '#d6336c',
    webchat: '#5c6270',
    /** Fills that carry an `onPrimary` label in both schemes. */
    successFill: '#17825a',
    warningFill: '#a85d00',
    neutralFill: '#5c6270',
    scrim: '#000000',
    /** Recording overlay, viewer and call screen, which are dark in both schemes. */
    overlay: '#1f2228f2',
    /** Behind an `onPrimary` mark that lies on a picture. */
    pictureScrim: '#000000a6',
    overlayFill: '#ffffff29',
    overlaySecondaryText: '#c9cbd1',
    overlayLink: '#81a3ef',
    shadow: '#00000029',
    transparent: '#00000000',
};

const LIGHT_COLORS = {
    ...SHARED_COLORS,
    surface: '#ffffff',
    backdrop: '#f4f4f4',
    tabBar: '#f4f4f4',
    title: '#1f2228',
    text: '#3f4350',
    secondaryText: '#5c606b',
    divider: '#dedede',
    outline: '#8d9099',
    fill: '#3f435014',
    selectedSegment: '#ffffff',
    toggleTrack: '#d4d5d9',
    primary: '#1c58d9',
    primaryTint: '#e4ebfa',
    link: '#1c58d9',
    error: '#c43c40',
    errorTint: '#fdf1f1',
    warning: '#d97706',
    incomingBubble: '#ffffff',
    outgoingBubble: '#d2def7',
    quoteBackground: '#ffffff8c',
    noteBackground: '#fff3cf',
    noteBorder: '#f2cf6e',
    noteText: '#7a5600',
    noteTag: '#ffd470',
    onNoteTag: '#4d3600',
    unreadLine: '#0b7a7a',
    focusedRow: '#1c58d933',
    inverseSurface: '#3f4350',
    inverseText: '#ffffff',
    inverseLink: '#b4c9fa',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
    ...SHARED_COLORS,
    surface: '#181818',
    backdrop: '#111111',
    tabBar: '#232323',
    title: '#f2f2f2',
    text: '#dfdfdf',
    secondaryText: '#a3a5ab',
    divider: '#2f2f2f',
    outline: '#6b6d73',
    fill: '#dfdfdf1a',
    selectedSegment: '#3d3d3d',
    toggleTrack: '#47484c',
    primary: '#3d6fdc',
    primaryTint: '#1f2940',
    link: '#81a3ef',
    error: '#ff7373',
    errorTint: '#382222',
    warning: '#f5a524',
    incomingBubble: '#2a2a2a',
    outgoingBubble: '#273556',
    quoteBackground: '#00000040',
    noteBackground: '#3a3015',
    noteBorder: '#6b5720',
    noteText: '#ffd470',
    noteTag: '#ffd470',
    onNoteTag: '#4d3600',
    unreadLine: '#1adbdb',
    focusedRow: '#81a3ef40',
    inverseSurface: '#f2f2f2',
    inverseText: '#1f2228',
    inverseLink: '#1c58d9',
};

export type Theme = {scheme: ColorScheme; colors: Record<ColorName, string>};

export const THEMES: Record<ColorScheme, Theme> = {
    light: {scheme: 'light', colors: LIGHT_COLORS},
    dark: {scheme: 'dark', colors: DARK_COLORS},
};
