import type {IconName} from '@components/icon';
import type {Agent} from '@domain/agent';
import type {Conversation} from '@domain/conversation';
import {canChangeAssignee} from '@domain/permissions';
import type {MessageKey} from '@i18n/catalogs';
import type {ColorName} from '@theme/themes';

export type SwipeAction = 'resolve' | 'reopen' | 'snooze' | 'take';
export type RowAction = SwipeAction | 'open' | 'menu';

/** The actions behind each edge of a row, outermost first. A full swipe runs the outermost. */
export type SwipeActions = Record<'start' | 'end', SwipeAction[]>;

export const SWIPE_ACTION_WIDTH = 72;

export const ROW_ACTION_LABEL_KEYS: Record<SwipeAction | 'menu', MessageKey> = {
    resolve: 'conversation.resolve',
    reopen: 'conversation.reopen',
    snooze: 'conversation.snooze',
    take: 'inbox.take',
    menu: 'conversation.menu',
};

export const SWIPE_ACTION_STYLES: Record<SwipeAction, {icon: IconName; background: ColorName}> = {
    resolve: {icon: 'check', background: 'successFill'},
    reopen: {icon: 'restore', background: 'neutralFill'},
    snooze: {icon: 'alarm-snooze', background: 'warningFill'},
    take: {icon: 'account-plus-outline', background: 'primary'},
};

export function getSwipeActions(conversation: Conversation, agent: Agent): SwipeActions {
    const canTake = conversation.assignee_agent_id !== agent.id && canChangeAssignee(agent, conversation);
    return {
        start: canTake ? ['take'] : [],
        end: conversation.status === 'resolved' ? ['reopen'] : ['resolve', 'snooze'],
    };
}
