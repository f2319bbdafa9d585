import type {AudioPlayer, PlaybackStatus} from '@services/media';

export type FakeAudioPlayer = AudioPlayer & {
    uri: string;
    status: PlaybackStatus;
    speed: number;
    isReleased: boolean;
    /** Reports a change as the device would, such as `{state: 'ended'}`. */
    emitStatus: (change: Partial<PlaybackStatus>) => void;
};

/** Time stands still: the position changes only by seeking or by `emitStatus`. */
export function createFakeAudioPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): FakeAudioPlayer {
    const player: FakeAudioPlayer = {
        uri,
        status: {state: 'loading', positionSeconds: 0, durationSeconds: 0},
        speed: 1,
        isReleased: false,
        emitStatus(change) {
            player.status = {...player.status, ...change};
            onStatus(player.status);
        },
        play: () => player.emitStatus({state: 'playing'}),
        pause: () => player.emitStatus({state: 'paused'}),
        seekTo: (positionSeconds) => Promise.resolve(player.emitStatus({positionSeconds})),
        setSpeed(speed) {
            player.speed = speed;
        },
        release() {
            player.isReleased = true;
        },
    };
    return player;
}
