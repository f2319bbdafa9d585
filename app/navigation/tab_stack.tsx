import {createNativeStackNavigator} from '@react-navigation/native-stack';

import type {StackParams} from '@app/routes';
import {CrashBoundary} from '@components/crash_boundary';
import {useLiveRegistry} from '@queries/live/live_registry';
import {AccountsScreen} from '@screens/accounts/accounts_screen';
import {AddAccountScreen} from '@screens/add_account/add_account_screen';
import {CallsScreen} from '@screens/calls/calls_screen';
import {ConversationScreen} from '@screens/conversation/conversation_screen';
import {CustomerFormScreen} from '@screens/customer_form/customer_form_screen';
import {CustomerScreen} from '@screens/customer/customer_screen';
import {CustomersScreen} from '@screens/customers/customers_screen';
import {InboxScreen} from '@screens/inbox/inbox_screen';
import {KeypadScreen} from '@screens/keypad/keypad_screen';
import {MemberChatScreen} from '@screens/member_chat/member_chat_screen';
import {MembersScreen} from '@screens/members/members_screen';
import {SearchScreen} from '@screens/search/search_screen';
import {SettingsScreen} from '@screens/settings/settings_screen';

const Stack = createNativeStackNavigator<StackParams>();

export function TabStack({firstScreen}: {firstScreen: keyof StackParams}) {
    const {discardUnusedData} = useLiveRegistry();
    return (
        <Stack.Navigator
            initialRouteName={firstScreen}
            screenOptions={{headerShown: false}}
            screenLayout={({route, navigation, children}) => (
                <CrashBoundary
                    onBack={route.name === firstScreen ? undefined : () => navigation.goBack()}
                    onCrash={discardUnusedData}
                >
                    {children}
                </CrashBoundary>
            )}
        >
            <Stack.Screen name='Inbox' component={InboxScreen} />
            <Stack.Screen name='Search' component={SearchScreen} options={{animation: 'fade'}} />
            <Stack.Screen name='Conversation' component={ConversationScreen} />
            <Stack.Screen name='Customers' component={CustomersScreen} />
            <Stack.Screen name='Customer' component={CustomerScreen} />
            <Stack.Screen name='CustomerForm' component={CustomerFormScreen} />
            <Stack.Screen name='Members' component={MembersScreen} />
            <Stack.Screen name='MemberChat' component={MemberChatScreen} />
            <Stack.Screen name='Calls' component={CallsScreen} />
            <Stack.Screen name='Keypad' component={KeypadScreen} />
            <Stack.Screen name='Settings' component={SettingsScreen} />
            <Stack.Screen name='Accounts' component={AccountsScreen} />
            <Stack.Screen name='AddAccount' component={AddAccountScreen} />
        </Stack.Navigator>
    );
}
