import type {Recording, VoiceRecorder} from '@services/media';

type RecordedFile = Awaited<ReturnType<Recording['stop']>>;

export type FakeRecorder = VoiceRecorder & {
    /** A pending promise is a system prompt that the user has not answered yet. */
    permission: boolean | Promise<boolean>;
    /** Added to the time that has really passed, so that a test need not wait. */
    extraSeconds: number;
    /** The state of every recording so far. */
    recordings: {state: 'recording' | 'stopped' | 'discarded'}[];
};

export function createFakeRecorder(createRecordedFile: () => Promise<RecordedFile>): FakeRecorder {
    const recorder: FakeRecorder = {
        permission: true,
        extraSeconds: 0,
        recordings: [],
        requestPermission: () => Promise.resolve(recorder.permission),
        startRecording() {
            const startedAt = Date.now();
            const recording: FakeRecorder['recordings'][number] = {state: 'recording'};
            recorder.recordings.push(recording);
            return Promise.resolve({
                getStatus() {
                    const durationSeconds = (Date.now() - startedAt) / 1000 + recorder.extraSeconds;
                    const level = Math.abs(Math.sin(durationSeconds * 9) * Math.cos(durationSeconds * 2));
                    return {level, durationSeconds};
                },
                stop() {
                    recording.state = 'stopped';
                    return createRecordedFile();
                },
                discard() {
                    recording.state = 'discarded';
                    return Promise.resolve();
                },
            });
        },
    };
    return recorder;
}
