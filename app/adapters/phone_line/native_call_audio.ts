import {Platform} from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import {registerGlobals} from 'react-native-webrtc';

import type {CallNotification} from '@services/phone_line';

import type {CallAudio} from './call_audio';

const VIBRATION_PATTERN_MS = [0, 800, 1200];
const RING_UNTIL_STOPPED = -1;

/** The library documents `null`, which its typings omit. It restores the default route, where `false` skips a headset. */
const speakerControl: {setForceSpeakerphoneOn(flag: boolean | null): void} = InCallManager;

/** Android silences the microphone of a background app that has no foreground service. */
function startForegroundService({title, body}: CallNotification): Promise<void> {
    const runUntilStopped = () => new Promise<void>(() => undefined);
    return BackgroundService.start(runUntilStopped, {
        taskName: 'call',
        taskTitle: title,
        taskDesc: body,
        taskIcon: {name: 'notification_icon', type: 'drawable'},
        foregroundServiceType: ['microphone'],
    });
}

export function createNativeCallAudio(getCallNotification: () => CallNotification): CallAudio {
    // JsSIP reads RTCPeerConnection and getUserMedia from the global object.
    registerGlobals();
    let serviceStart: Promise<void> | null = null;

    return {
        setRingtoneEnabled(isEnabled) {
            if (isEnabled) {
                InCallManager.startRingtone('_DEFAULT_', VIBRATION_PATTERN_MS, 'default', RING_UNTIL_STOPPED);
            } else {
                InCallManager.stopRingtone();
            }
        },
        setRingbackEnabled(isEnabled) {
            if (isEnabled) {
                // assets/incallmanager_ringback.mp3. With any other value, iOS plays the Marimba ringtone.
                InCallManager.startRingback('_BUNDLE_');
            } else {
                InCallManager.stopRingback();
            }
        },
        setSpeakerEnabled: (isEnabled) => speakerControl.setForceSpeakerphoneOn(isEnabled ? true : null),
        startSession() {
            InCallManager.start({media: 'audio'});
            if (Platform.OS === 'android') {
                serviceStart = startForegroundService(getCallNotification());
            }
        },
        stopSession() {
            InCallManager.stop();
            void serviceStart?.then(() => BackgroundService.stop());
            serviceStart = null;
        },
    };
}
