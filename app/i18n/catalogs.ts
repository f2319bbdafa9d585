import {calls} from './messages/calls';
import {common, tabs} from './messages/common';
import {composer} from './messages/composer';
import {conversation} from './messages/conversation';
import {customers} from './messages/customers';
import {errors} from './messages/errors';
import {inbox} from './messages/inbox';
import {media} from './messages/media';
import {availability, channel, contentType, language, priority, role, status} from './messages/model';
import {alertKind, notifications} from './messages/notifications';
import {search} from './messages/search';
import {accounts, settings} from './messages/settings';
import {signIn} from './messages/sign_in';
import {team} from './messages/team';
import {thread} from './messages/thread';

export const CATALOGS = {
    accounts,
    alertKind,
    availability,
    calls,
    channel,
    common,
    composer,
    contentType,
    conversation,
    customers,
    errors,
    inbox,
    language,
    media,
    notifications,
    priority,
    role,
    search,
    settings,
    signIn,
    status,
    tabs,
    team,
    thread,
};

type Catalogs = typeof CATALOGS;

export type MessageKey = {
    [Subject in keyof Catalogs]: `${Subject}.${keyof Catalogs[Subject] & string}`;
}[keyof Catalogs];
