import type {MessagePreview} from '@domain/message';

import {joinDetails} from './format_details';
import {formatDuration} from './format_time';
import type {Locale} from './locale';

/** The text of a snippet or a quote: the message's own text, or else the name of what it holds. */
export function formatMessagePreview(preview: MessagePreview, locale: Locale): string {
    if (preview.text !== '' || preview.content_type === null) {
        return preview.text;
    }
    const duration = preview.duration_s === null ? null : formatDuration(preview.duration_s);
    return joinDetails([locale.translate(`contentType.${preview.content_type}`), duration], locale);
}
