import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import type {TabParams} from '@app/routes';
import {KeyboardInset} from '@components/keyboard/keyboard_inset';

import {BottomBar} from './bottom_bar';
import {TabStack} from './tab_stack';
import {TABS} from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs() {
    return (
        <KeyboardInset background='tabBar'>
            <Tabs.Navigator screenOptions={{headerShown: false}} tabBar={(props) => <BottomBar {...props} />}>
                {TABS.map(({name, firstScreen}) => (
                    <Tabs.Screen key={name} name={name}>
                        {() => <TabStack firstScreen={firstScreen} />}
                    </Tabs.Screen>
                ))}
            </Tabs.Navigator>
        </KeyboardInset>
    );
}
