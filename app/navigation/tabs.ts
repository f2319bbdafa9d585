import type {StackParams, TabName} from '@app/routes';
import type {IconName} from '@components/icon';
import type {MessageKey} from '@i18n/catalogs';

export type Tab = {
    name: TabName;
    firstScreen: keyof StackParams;
    labelKey: MessageKey;
    icon: IconName;
    selectedIcon: IconName;
};

export const TABS: Tab[] = [
    {
        name: 'InboxTab',
        firstScreen: 'Inbox',
        labelKey: 'tabs.inbox',
        icon: 'message-text-outline',
        selectedIcon: 'message-text',
    },
    {
        name: 'CustomersTab',
        firstScreen: 'Customers',
        labelKey: 'tabs.customers',
        icon: 'card-account-details-outline',
        selectedIcon: 'card-account-details',
    },
    {
        name: 'TeamTab',
        firstScreen: 'Members',
        labelKey: 'tabs.team',
        icon: 'account-group-outline',
        selectedIcon: 'account-group',
    },
    {name: 'CallsTab', firstScreen: 'Calls', labelKey: 'tabs.calls', icon: 'phone-outline', selectedIcon: 'phone'},
    {name: 'KeypadTab', firstScreen: 'Keypad', labelKey: 'tabs.keypad', icon: 'dialpad', selectedIcon: 'dialpad'},
];
