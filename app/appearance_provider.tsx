import {StatusBar} from 'expo-status-bar';
import {useEffect, type ReactNode} from 'react';
import {Appearance, I18nManager, StyleSheet, useColorScheme, View} from 'react-native';

import {LOCALES} from '@i18n/locale';
import {LocaleContext} from '@i18n/locale_context';
import {usePreferences} from '@storage/preferences';
import {ThemeContext} from '@theme/theme_context';
import {THEMES} from '@theme/themes';

const styles = StyleSheet.create({root: {flex: 1}});

/** Applies the theme and the language. The root view's `direction` mirrors the layout without a restart. */
export function AppearanceProvider({children}: {children: ReactNode}) {
    const {language, appearance} = usePreferences();
    const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
    const locale = LOCALES[language];

    // Affects only what the system draws, and only from the next start.
    useEffect(() => {
        I18nManager.allowRTL(locale.direction === 'rtl');
        I18nManager.forceRTL(locale.direction === 'rtl');
    }, [locale]);

    // The keyboard, pickers and the system's dialogs follow this.
    useEffect(() => Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance), [appearance]);

    return (
        <ThemeContext value={theme}>
            <LocaleContext value={locale}>
                <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
                <View
                    testID='app.root'
                    style={[styles.root, {direction: locale.direction, backgroundColor: theme.colors.surface}]}
                >
                    {children}
                </View>
            </LocaleContext>
        </ThemeContext>
    );
}
