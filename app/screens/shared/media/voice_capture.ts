import {createStore} from 'zustand/vanilla';

import {resampleLevels} from '@components/media/waveform_levels';
import {MAX_VOICE_NOTE_SECONDS} from '@domain/limits';
import type {LocalFile, Recording, VoiceRecorder} from '@services/media';

type CaptureState = {
    /** `starting` lasts while the system asks for the permission. */
    phase: 'idle' | 'starting' | 'recording';
    levels: number[];
    durationSeconds: number;
};

type ActiveRecording = {
    recording: Recording;
    sampleTimer: ReturnType<typeof setInterval>;
    /** Set once the time limit has stopped the recording. */
    stoppedFile?: ReturnType<Recording['stop']>;
};

const SAMPLE_INTERVAL_MS = 100;
const MIN_DURATION_SECONDS = 0.5;
const STORED_LEVEL_COUNT = 44;
const IDLE_STATE: CaptureState = {phase: 'idle', levels: [], durationSeconds: 0};

/** Records one voice note at a time. At the time limit it stops, and still waits to be finished or discarded. */
export function createVoiceCapture(recorder: VoiceRecorder) {
    const store = createStore<CaptureState>(() => IDLE_STATE);
    let active: ActiveRecording | null = null;

    function sampleLevel(): void {
        if (!active || active.stoppedFile) {
            return;
        }
        const status = active.recording.getStatus();
        const durationSeconds = Math.min(status.durationSeconds, MAX_VOICE_NOTE_SECONDS);
        store.setState(({levels}) => ({levels: [...levels, status.level], durationSeconds}));
        if (durationSeconds === MAX_VOICE_NOTE_SECONDS) {
            active.stoppedFile = active.recording.stop();
        }
    }

    function endCapture(): ActiveRecording | null {
        const ended = active;
        active = null;
        clearInterval(ended?.sampleTimer);
        store.setState(IDLE_STATE);
        return ended;
    }

    async function discardCapture(): Promise<void> {
        const ended = endCapture();
        await (ended?.stoppedFile ?? ended?.recording.discard());
    }

    /** Resolves to `abandoned` when the capture ended before the microphone was ready. */
    async function startCapture(): Promise<'started' | 'abandoned' | 'permission_denied'> {
        if (store.getState().phase !== 'idle') {
            return 'abandoned';
        }
        store.setState({phase: 'starting'});
        const startingState = store.getState();
        const isAbandoned = () => store.getState() !== startingState;
        try {
            if (!(await recorder.requestPermission())) {
                return 'permission_denied';
            }
            const recording = isAbandoned() ? null : await recorder.startRecording();
            if (!recording || isAbandoned()) {
                await recording?.discard();
                return 'abandoned';
            }
            active = {recording, sampleTimer: setInterval(sampleLevel, SAMPLE_INTERVAL_MS)};
            store.setState({phase: 'recording'});
            return 'started';
        } finally {
            if (!isAbandoned()) {
                endCapture();
            }
        }
    }

    /** Resolves to null when the recording is shorter than `MIN_DURATION_SECONDS`. */
    async function finishCapture(): Promise<LocalFile | null> {
        sampleLevel();
        const {levels, durationSeconds} = store.getState();
        if (!active || durationSeconds < MIN_DURATION_SECONDS) {
            await discardCapture();
            return null;
        }
        const file = active.stoppedFile ?? active.recording.stop();
        endCapture();
        return {
            ...(await file),
            type: 'audio',
            file_name: null,
            duration_s: Math.round(durationSeconds),
            width: null,
            height: null,
            waveform: resampleLevels(levels, STORED_LEVEL_COUNT),
        };
    }

    return {store, startCapture, finishCapture, discardCapture};
}
