import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';

import {ScreenOverlayHost} from '@components/media/screen_overlay';
import {ModalBackground} from '@components/modal_background';
import {useLocale} from '@i18n/locale_context';
import {QueryProvider} from '@queries/query_provider';
import {CallBarHost, CallScreenHost} from '@screens/call/call_hosts';
import {useCurrentAgent} from '@session/session_context';
import {useTheme} from '@theme/theme_context';

import {AccountTasks} from './account_tasks';
import {AlertNavigator} from './alerts/alert_navigator';
import {InAppAlerts} from './alerts/in_app_alerts';
import {MainTabs} from './main_tabs';

const NAVIGATION_THEMES = {light: DefaultTheme, dark: DarkTheme};

export function SignedInApp() {
    const {scheme} = useTheme();
    const {direction} = useLocale();
    // A change of role remounts everything, which drops the screens and the data of the earlier role.
    const {role} = useCurrentAgent();
    return (
        <QueryProvider key={role}>
            <NavigationContainer theme={NAVIGATION_THEMES[scheme]} direction={direction}>
                <CallScreenHost>
                    <BottomSheetModalProvider>
                        <AccountTasks />
                        <ModalBackground>
                            <CallBarHost>
                                <MainTabs />
                            </CallBarHost>
                        </ModalBackground>
                        <ScreenOverlayHost />
                        <AlertNavigator />
                    </BottomSheetModalProvider>
                    <InAppAlerts />
                </CallScreenHost>
            </NavigationContainer>
        </QueryProvider>
    );
}
