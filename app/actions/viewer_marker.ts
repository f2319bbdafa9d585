import type {ConversationViewer} from '@domain/conversation';

export const HEARTBEAT_INTERVAL_MS = 20_000;
export const TYPING_TIMEOUT_MS = 5000;

/** Outlasts one missed heartbeat. */
const MARKER_LIFETIME_MS = 2 * HEARTBEAT_INTERVAL_MS + 5000;

type MarkerDocument = {
    writeMarker: (marker: Omit<ConversationViewer, 'id'>) => void;
    deleteMarker: () => void;
};

export type ViewerMarker = {reportTyping: () => void; stopViewing: () => void};

/** Renews the marker until `stopViewing`. Typing costs one write when it starts and one when it ends. */
export function startViewerMarker({writeMarker, deleteMarker}: MarkerDocument): ViewerMarker {
    let isTyping = false;
    let typingTimer: ReturnType<typeof setTimeout> | undefined;

    function renewMarker(): void {
        writeMarker({is_typing: isTyping, expires_at: Date.now() + MARKER_LIFETIME_MS});
    }

    function setTyping(value: boolean): void {
        if (isTyping !== value) {
            isTyping = value;
            renewMarker();
        }
    }

    renewMarker();
    const heartbeatTimer = setInterval(renewMarker, HEARTBEAT_INTERVAL_MS);

    return {
        reportTyping() {
            setTyping(true);
            clearTimeout(typingTimer);
            typingTimer = setTimeout(() => setTyping(false), TYPING_TIMEOUT_MS);
        },
        stopViewing() {
            clearInterval(heartbeatTimer);
            clearTimeout(typingTimer);
            deleteMarker();
        },
    };
}
