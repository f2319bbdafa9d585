import {useCallback, useState} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from 'zustand';

import {useSaveAttachment} from '@actions/use_draft_attachments';
import type {AttachmentMetadata} from '@domain/attachment';
import type {Destination} from '@domain/message_limits';
import {useLocale} from '@i18n/locale_context';
import {useSession} from '@session/session_context';
import {playLightHaptic} from '@utils/haptics';

import {useCallGuard} from './use_call_guard';
import {useOnBlur} from './use_on_blur';
import {usePlayback} from './use_playback';
import {useShowToastUntilBlur} from './use_show_toast_until_blur';
import {createVoiceCapture} from './voice_capture';

export type VoiceRecordingOptions = {
    destination: Destination;
    /** The attachment's file has already been saved in `queuedFiles`. */
    onRecorded: (attachment: AttachmentMetadata) => Promise<void>;
};

export function useVoiceRecording({destination, onRecorded}: VoiceRecordingOptions) {
    const {services, reportError} = useSession();
    const {translate} = useLocale();
    const showToast = useShowToastUntilBlur();
    const playback = usePlayback();
    const saveAttachment = useSaveAttachment();
    const [capture] = useState(() => createVoiceCapture(services.media.recorder));
    const [isHandsFree, setIsHandsFree] = useState(false);
    const [isPermissionDenied, setIsPermissionDenied] = useState(false);

    const discardRecording = useCallback(
        () => void capture.discardCapture().catch(reportError),
        [capture, reportError],
    );
    const checkAudioAvailable = useCallGuard(discardRecording);
    useOnBlur(discardRecording);

    async function startRecording(mode: 'held' | 'hands_free'): Promise<void> {
        if (!checkAudioAvailable()) {
            return;
        }
        playback.stopPlayback();
        playLightHaptic();
        setIsHandsFree(mode === 'hands_free');
        setIsPermissionDenied((await capture.startCapture()) === 'permission_denied');
    }

    function startHandsFree(): void {
        // The overlay does not cover the keyboard, and a keystroke would unmount the button and so discard the recording.
        Keyboard.dismiss();
        startRecording('hands_free').catch(reportError);
    }

    function showHint(): void {
        showToast({
            icon: 'microphone-outline',
            message: translate('media.holdToRecord'),
            action: {label: translate('media.recordHandsFree'), onPress: startHandsFree},
        });
    }

    async function sendRecording(): Promise<void> {
        const file = await capture.finishCapture();
        if (file) {
            playLightHaptic();
            await onRecorded(await saveAttachment(file, destination));
        } else if (!isHandsFree && !isPermissionDenied && checkAudioAvailable()) {
            showHint();
        }
    }

    return {
        ...useStore(capture.store),
        isHandsFree,
        isPermissionDenied,
        dismissPermissionSheet: () => setIsPermissionDenied(false),
        showHint,
        startHeld: () => void startRecording('held').catch(reportError),
        startHandsFree,
        sendRecording: () => void sendRecording().catch(reportError),
        discardRecording,
    };
}
