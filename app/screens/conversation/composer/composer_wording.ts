import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

import type {ModeHint} from '@components/composer/mode_row';
import type {ChannelType} from '@domain/channel';
import type {MessageKind} from '@domain/message';
import type {Locale} from '@i18n/locale';

export function getModeHint(mode: MessageKind, remainingMs: number, {translate}: Locale): ModeHint | null {
    if (mode === 'note') {
        return {text: translate('composer.noteAudience'), color: 'noteText'};
    }
    if (remainingMs === Infinity) {
        return null;
    }
    if (remainingMs === 0) {
        return {text: translate('composer.windowClosed'), color: 'error'};
    }
    if (remainingMs < millisecondsInHour) {
        const count = Math.max(1, Math.floor(remainingMs / millisecondsInMinute));
        return {text: translate('composer.minutesLeft', {count}), color: 'error'};
    }
    const count = Math.floor(remainingMs / millisecondsInHour);
    return {text: translate('composer.hoursLeft', {count}), color: 'secondaryText'};
}

export function getPlaceholder(mode: MessageKind, channel: ChannelType, {translate}: Locale): string {
    if (mode === 'note') {
        return translate('composer.notePlaceholder');
    }
    return channel === 'webchat'
        ? translate('composer.webchatPlaceholder')
        : translate('composer.replyPlaceholder', {channel: translate(`channel.${channel}`)});
}
