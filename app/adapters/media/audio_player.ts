import {createAudioPlayer as createExpoAudioPlayer, setAudioModeAsync, type AudioStatus} from 'expo-audio';
import {Platform} from 'react-native';

import type {AudioPlayer, PlaybackStatus} from '@services/media';

const STATUS_INTERVAL_MS = 100;

function getPlaybackState(status: AudioStatus): PlaybackStatus['state'] {
    if (status.error) {
        return 'failed';
    }
    if (status.didJustFinish) {
        return 'ended';
    }
    if (status.playing) {
        return 'playing';
    }
    return status.isLoaded && !status.isBuffering ? 'paused' : 'loading';
}

export function createAudioPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): AudioPlayer {
    const player = createExpoAudioPlayer({uri}, {updateInterval: STATUS_INTERVAL_MS});
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
        onStatus({
            state: getPlaybackState(status),
            positionSeconds: status.currentTime,
            durationSeconds: status.duration || 0,
        }),
    );

    return {
        play() {
            void setAudioModeAsync({playsInSilentMode: true, interruptionMode: 'doNotMix'});
            player.play();
        },
        pause: () => player.pause(),
        seekTo: (positionSeconds) => player.seekTo(positionSeconds),
        setSpeed: (speed) => player.setPlaybackRate(speed, 'high'),
        release() {
            subscription.remove();
            // Android gives up the audio focus only on a pause. On iOS a pause deactivates the audio session 100 ms
            // later, which would silence the ringtone, call or recording for which this player is being released.
            if (Platform.OS !== 'ios') {
                player.pause();
            }
            player.remove();
            player.release();
        },
    };
}
