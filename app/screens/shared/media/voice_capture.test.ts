import {createFakeRecorder} from '@dev/app/media/fake_recorder';
import {MAX_VOICE_NOTE_SECONDS} from '@domain/limits';

import {createVoiceCapture} from './voice_capture';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTestCapture() {
    const recorder = createFakeRecorder(async () => ({id: 'note', uri: 'data:,a', mime: 'audio/mp4', size_bytes: 1}));
    return {...createVoiceCapture(recorder), recorder};
}

it('gives a voice note with its duration and waveform', async () => {
    const {startCapture, finishCapture} = createTestCapture();
    await startCapture();
    jest.advanceTimersByTime(12_000);

    const file = await finishCapture();

    expect(file).toMatchObject({type: 'audio', mime: 'audio/mp4', duration_s: 12});
    expect(Math.max(...file.waveform)).toBeGreaterThan(0);
});

it('starts no recording when the finger lifts during the permission prompt', async () => {
    const {startCapture, finishCapture, recorder} = createTestCapture();
    let answerPrompt;
    recorder.permission = new Promise((resolve) => (answerPrompt = resolve));
    const start = startCapture();

    await finishCapture();
    answerPrompt(true);
    await start;

    expect(recorder.recordings).toEqual([]);
});

it('discards a recording that the microphone starts after the finger has lifted', async () => {
    const {startCapture, finishCapture, recorder} = createTestCapture();
    const {startRecording} = recorder;
    recorder.startRecording = () => finishCapture().then(startRecording);

    await startCapture();

    expect(recorder.recordings).toEqual([{state: 'discarded'}]);
});

it('discards a recording that is shorter than the minimum duration', async () => {
    const {startCapture, finishCapture, recorder} = createTestCapture();
    await startCapture();
    jest.advanceTimersByTime(200);

    expect(await finishCapture()).toBeNull();
    expect(recorder.recordings).toEqual([{state: 'discarded'}]);
});

it('stops at five minutes and keeps what was recorded', async () => {
    const {startCapture, finishCapture, recorder} = createTestCapture();
    await startCapture();

    jest.advanceTimersByTime((MAX_VOICE_NOTE_SECONDS + 20) * 1000);

    expect(recorder.recordings).toEqual([{state: 'stopped'}]);
    expect(await finishCapture()).toMatchObject({duration_s: MAX_VOICE_NOTE_SECONDS});
});

it('can start again after the microphone has failed', async () => {
    const {startCapture, recorder} = createTestCapture();
    jest.spyOn(recorder, 'startRecording').mockRejectedValueOnce(new Error('microphone is busy'));
    await expect(startCapture()).rejects.toThrow('microphone is busy');

    expect(await startCapture()).toBe('started');
});
