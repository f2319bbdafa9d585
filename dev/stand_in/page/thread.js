const MEDIA_TAG_NAMES = {image: 'img', audio: 'audio', video: 'video'};
const OUTCOME_LABELS = {refused: 'Refused', retryable: 'Rate limited', unknown: 'No clear answer'};

function createElement(tagName, properties, ...children) {
    const element = Object.assign(document.createElement(tagName), properties);
    element.append(...children.filter(Boolean));
    return element;
}

function renderAttachment({type, file_name: fileName}, url) {
    const tagName = MEDIA_TAG_NAMES[type];
    return tagName
        ? createElement(tagName, {src: url, controls: true, alt: fileName ?? 'Picture'})
        : createElement('a', {href: url, download: fileName ?? ''}, fileName ?? 'File');
}

function renderBubble({className, time, attachments, body, details = []}) {
    const timeText = new Date(time).toLocaleTimeString([], {hour: '2-digit', minute: '2-digit'});
    return createElement(
        'li',
        {className},
        ...attachments,
        body && createElement('div', {dir: 'auto'}, body),
        ...details,
        createElement('time', {}, timeText),
    );
}

function renderSentMessage({sent_at: time, attachments, body}) {
    const elements = attachments.map((attachment) => renderAttachment(attachment, `/media/${attachment.source}`));
    return renderBubble({className: 'sent', time, attachments: elements, body});
}

function renderDelivery({received_at: time, message, result}) {
    const {attachment, body} = message;
    const outcomeLabel = OUTCOME_LABELS[result.outcome];
    const payload = createElement(
        'details',
        {},
        createElement('summary', {}, 'What the channel received'),
        createElement('pre', {}, JSON.stringify(message, null, 2)),
    );
    return renderBubble({
        className: 'received',
        time,
        attachments: attachment ? [renderAttachment(attachment, attachment.url)] : [],
        body,
        details: [outcomeLabel && createElement('strong', {}, outcomeLabel), payload],
    });
}

/** Keeps the bubbles that `list` already has, so that a playing voice note or an open payload is not reset. */
export function renderThread(list, {sent_messages: sentMessages, deliveries}) {
    const rows = [
        ...sentMessages.map((message) => ({
            id: message.external_id,
            time: message.sent_at,
            render: () => renderSentMessage(message),
        })),
        ...deliveries.map((delivery) => ({
            id: `${delivery.message.client_id}-${delivery.received_at}`,
            time: delivery.received_at,
            render: () => renderDelivery(delivery),
        })),
    ].sort((first, second) => first.time - second.time);

    for (const bubble of [...list.children].filter(({id}) => !rows.some((row) => row.id === id))) {
        bubble.remove();
    }
    for (const [index, {id, render}] of rows.entries()) {
        if (!document.getElementById(id)) {
            list.insertBefore(Object.assign(render(), {id}), list.children[index] ?? null);
            list.scrollTop = list.scrollHeight;
        }
    }
}
