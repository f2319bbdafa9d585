import {createStore} from 'zustand/vanilla';

import type {AudioPlayer, MediaServices, PlaybackStatus} from '@services/media';

export type Track = {
    id: string;
    /** 0 when the attachment does not state it. */
    durationSeconds: number;
    fetchUri: () => Promise<string>;
};

type ActiveTrack = Omit<PlaybackStatus, 'state'> & {id: string; state: Exclude<PlaybackStatus['state'], 'ended'>};

const SPEEDS = [1, 1.5, 2];

/** Plays one voice note at a time. The speed carries over to the next. */
export function createPlayback(createAudioPlayer: MediaServices['createAudioPlayer']) {
    const store = createStore<{activeTrack: ActiveTrack | null; speed: number}>(() => ({activeTrack: null, speed: 1}));
    let player: AudioPlayer | null = null;

    function stopPlayback(): void {
        player?.release();
        player = null;
        store.setState({activeTrack: null});
    }

    function handleStatus(track: Track, {state, positionSeconds, durationSeconds}: PlaybackStatus): void {
        if (state === 'ended') {
            stopPlayback();
            return;
        }
        const activeTrack = {
            id: track.id,
            state,
            positionSeconds,
            durationSeconds: durationSeconds || track.durationSeconds,
        };
        store.setState({activeTrack});
    }

    async function startTrack(track: Track, positionSeconds: number): Promise<void> {
        stopPlayback();
        const {id, durationSeconds} = track;
        const loadingTrack: ActiveTrack = {id, state: 'loading', positionSeconds, durationSeconds};
        store.setState({activeTrack: loadingTrack});

        const uri = await track.fetchUri().catch(() => null);
        if (store.getState().activeTrack !== loadingTrack) {
            return;
        }
        if (uri === null) {
            store.setState({activeTrack: {...loadingTrack, state: 'failed'}});
            return;
        }
        player = createAudioPlayer(uri, (status) => handleStatus(track, status));
        player.setSpeed(store.getState().speed);
        player.play();
        if (positionSeconds > 0) {
            await player.seekTo(positionSeconds);
        }
    }

    function getActiveTrack(id: string): ActiveTrack | null {
        const {activeTrack} = store.getState();
        return activeTrack?.id === id ? activeTrack : null;
    }

    return {
        store,
        stopPlayback,

        stopTrack(id: string): void {
            if (getActiveTrack(id)) {
                stopPlayback();
            }
        },

        async toggleTrack(track: Track): Promise<void> {
            switch (getActiveTrack(track.id)?.state) {
                case 'playing':
                    return player?.pause();
                case 'paused':
                    return player?.play();
                case 'loading':
                    return stopPlayback();
                default:
                    return startTrack(track, 0);
            }
        },

        /** A track that is not the active one starts playing from there. */
        seekTrack(track: Track, fraction: number): Promise<void> {
            const activeTrack = getActiveTrack(track.id);
            return player && activeTrack && activeTrack.state !== 'failed'
                ? player.seekTo(fraction * activeTrack.durationSeconds)
                : startTrack(track, fraction * track.durationSeconds);
        },

        selectNextSpeed(): void {
            const speed = SPEEDS[SPEEDS.indexOf(store.getState().speed) + 1] ?? 1;
            store.setState({speed});
            player?.setSpeed(speed);
        },
    };
}
