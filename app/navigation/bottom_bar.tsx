import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {Keyboard, StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useIsLineConnected} from '@actions/phone/phone_store';
import type {TabName} from '@app/routes';
import {getBottomBarHeight} from '@components/keyboard/bottom_bar_geometry';
import {useKeyboardHeight} from '@components/keyboard/keyboard_height';
import {hasCustomerAccess} from '@domain/permissions';
import {useTeamUnreadCount} from '@queries/member_chats';
import {useCurrentAgent} from '@session/session_context';
import {createStylesHook} from '@theme/theme_context';

import {BottomBarItem} from './bottom_bar_item';
import {TABS} from './tabs';

const useStyles = createStylesHook(({colors}) => ({
    bar: {
        flexDirection: 'row',
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.divider,
        backgroundColor: colors.tabBar,
    },
}));

export function BottomBar({state, navigation}: BottomTabBarProps) {
    const styles = useStyles();
    const keyboardHeight = useKeyboardHeight();
    const heightStyle = useAnimatedStyle(() => ({height: getBottomBarHeight(keyboardHeight.get())}));

    const isLineConnected = useIsLineConnected();
    const teamUnreadCount = useTeamUnreadCount();
    const greyedTabs: Partial<Record<TabName, boolean>> = {
        CustomersTab: !hasCustomerAccess(useCurrentAgent()),
        CallsTab: !isLineConnected,
        KeypadTab: !isLineConnected,
    };

    function selectTab(index: number, name: TabName) {
        Keyboard.dismiss();
        // On this event, the stack of the tab that is already selected returns to its first screen.
        const event = navigation.emit({type: 'tabPress', target: state.routes[index]?.key, canPreventDefault: true});
        if (index !== state.index && !event.defaultPrevented) {
            navigation.navigate(name);
        }
    }

    return (
        <Animated.View testID='bottom_bar' role='tablist' style={[styles.bar, heightStyle]}>
            {TABS.map((tab, index) => (
                <BottomBarItem
                    key={tab.name}
                    tab={tab}
                    isSelected={index === state.index}
                    isGreyed={greyedTabs[tab.name] ?? false}
                    unreadCount={tab.name === 'TeamTab' ? teamUnreadCount : 0}
                    onPress={() => selectTab(index, tab.name)}
                />
            ))}
        </Animated.View>
    );
}
