import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

/** Every tab's stack has all of these screens, so Back always returns to where the user came from. */
export type StackParams = {
    Inbox: undefined;
    Search: undefined;
    /** `sequence` opens the thread at that message. */
    Conversation: {conversationId: string; sequence?: number};
    Customers: undefined;
    Customer: {contactId: string};
    /** Adds a customer when there is no `contactId`. */
    CustomerForm: {contactId?: string};
    Members: undefined;
    MemberChat: {agentId: string};
    Calls: undefined;
    Keypad: undefined;
    Settings: undefined;
    Accounts: undefined;
    /** `accountId` names a saved account whose address and email fill the form. */
    AddAccount: {accountId?: string};
};

export type TabName = 'InboxTab' | 'CustomersTab' | 'TeamTab' | 'CallsTab' | 'KeypadTab';

export type TabParams = Record<TabName, NavigatorScreenParams<StackParams> | undefined>;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams & TabParams, Name>;

export type AppNavigation = ScreenProps<keyof StackParams>['navigation'];
