import {C, UA, WebSocketInterface} from 'jssip';

import type {LineCredentials} from '@domain/call_log';
import {getErrorCode} from '@domain/errors';
import type {LineState} from '@services/phone_line';
import {getRetryDelayMs} from '@utils/retry_delay';

const REGISTRATION_TIMEOUT_MS = 15_000;
// The refresh is also what detects a socket that died without closing.
const REGISTRATION_EXPIRY_SECONDS = 120;

type RegistrationOptions = {
    getCredentials: () => Promise<LineCredentials>;
    onUserAgentCreated: (userAgent: UA) => void;
    onStateChange: (state: LineState) => void;
};

function createUserAgent({websocket_url: url, sip_domain: domain, extension, realm, ha1}: LineCredentials): UA {
    return new UA({
        sockets: [new WebSocketInterface(url)],
        uri: `sip:${extension}@${domain}`,
        realm,
        ha1,
        register_expires: REGISTRATION_EXPIRY_SECONDS,
    });
}

/** Keeps the extension registered. Each attempt fetches credentials and starts a new user agent. */
export function createSipRegistration({getCredentials, onUserAgentCreated, onStateChange}: RegistrationOptions) {
    let attempt: {userAgent: UA | null} | null = null;
    let failureCount = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function stopAttempt() {
        const userAgent = attempt?.userAgent;
        attempt = null;
        clearTimeout(timer);
        // JsSIP schedules its own reconnection after emitting `disconnected`, and only a later stop() cancels it.
        queueMicrotask(() => userAgent?.stop());
    }

    function scheduleRetry() {
        failureCount += 1;
        timer = setTimeout(() => void startAttempt(), getRetryDelayMs(failureCount));
    }

    async function startAttempt() {
        stopAttempt();
        const ownAttempt: typeof attempt = {userAgent: null};
        attempt = ownAttempt;

        function failAttempt({shouldRetry}: {shouldRetry: boolean}) {
            if (attempt === ownAttempt) {
                stopAttempt();
                if (shouldRetry) {
                    scheduleRetry();
                }
                onStateChange('failed');
            }
        }

        timer = setTimeout(() => failAttempt({shouldRetry: true}), REGISTRATION_TIMEOUT_MS);
        onStateChange('connecting');
        try {
            const credentials = await getCredentials();
            if (attempt !== ownAttempt) {
                return;
            }
            const userAgent = createUserAgent(credentials);
            ownAttempt.userAgent = userAgent;
            userAgent.on('registered', () => {
                if (attempt === ownAttempt) {
                    clearTimeout(timer);
                    failureCount = 0;
                    onStateChange('connected');
                }
            });
            // A PBX bans an address that repeats a wrong password, and a whole office can share that address.
            userAgent.on('registrationFailed', ({cause}) =>
                failAttempt({shouldRetry: cause !== C.causes.AUTHENTICATION_ERROR && cause !== C.causes.REJECTED}),
            );
            userAgent.on('disconnected', () => failAttempt({shouldRetry: true}));
            onUserAgentCreated(userAgent);
            userAgent.start();
        } catch (error) {
            failAttempt({shouldRetry: !['no_extension', 'line_not_configured'].includes(getErrorCode(error))});
        }
    }

    return {
        getRegisteredUserAgent: () => (attempt?.userAgent?.isRegistered() ? attempt.userAgent : null),
        start() {
            failureCount = 0;
            void startAttempt();
        },
        stop() {
            stopAttempt();
            onStateChange('disconnected');
        },
    };
}
