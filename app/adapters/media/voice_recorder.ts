import {
    AudioModule,
    getRecordingPermissionsAsync,
    RecordingPresets,
    requestRecordingPermissionsAsync,
    setAudioModeAsync,
} from 'expo-audio';
import {randomUUID} from 'expo-crypto';
import {File} from 'expo-file-system';
import {Platform} from 'react-native';

import type {Recording, VoiceRecorder} from '@services/media';

import {moveToMediaCache} from './cache_directory';

/** The low-quality preset records AMR on Android, which Instagram refuses and iOS cannot play. */
const RECORDING_OPTIONS = {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
};
const SILENCE_DECIBELS = -50;

async function startRecording(): Promise<Recording> {
    await setAudioModeAsync({allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix'});
    const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
    const recorder = new AudioModule.AudioRecorder({...RECORDING_OPTIONS, ...platformOptions});

    async function releaseRecorder() {
        recorder.release();
        // While recording is allowed, iOS keeps the audio session in its record category.
        await setAudioModeAsync({allowsRecording: false, playsInSilentMode: true});
    }

    async function stopRecorder(): Promise<File> {
        try {
            await recorder.stop();
            if (!recorder.uri) {
                throw new Error('recorder.uri is null after stop()');
            }
            return new File(recorder.uri);
        } finally {
            await releaseRecorder();
        }
    }

    try {
        await recorder.prepareToRecordAsync();
        recorder.record();
    } catch (error) {
        await releaseRecorder();
        throw error;
    }

    return {
        getStatus() {
            const {metering = SILENCE_DECIBELS, durationMillis} = recorder.getStatus();
            const level = Math.min(1, Math.max(0, 1 - metering / SILENCE_DECIBELS));
            return {level, durationSeconds: durationMillis / 1000};
        },
        async stop() {
            const file = await moveToMediaCache((await stopRecorder()).uri);
            return {id: randomUUID(), uri: file.uri, mime: 'audio/mp4', size_bytes: file.size};
        },
        async discard() {
            const file = await stopRecorder();
            if (file.exists) {
                file.delete();
            }
        },
    };
}

/** On Android a request starts a system activity even for a granted permission, which can cancel the hold gesture. */
async function requestPermission(): Promise<boolean> {
    return (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
}

export const voiceRecorder: VoiceRecorder = {requestPermission, startRecording};
