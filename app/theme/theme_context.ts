import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

import {THEMES, type Theme} from './themes';

export const ThemeContext = createContext(THEMES.light);

export function useTheme(): Theme {
    return useContext(ThemeContext);
}

/** Builds a style sheet once for each scheme, and returns the hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
    buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
    const styleSheets = {
        light: StyleSheet.create(buildStyles(THEMES.light)),
        dark: StyleSheet.create(buildStyles(THEMES.dark)),
    };
    return function useStyles() {
        return styleSheets[useTheme().scheme];
    };
}
