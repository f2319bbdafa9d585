import {useCallback} from 'react';
import {useStore} from 'zustand';

import {VoiceNote} from '@components/media/voice_note';
import {useShowError} from '@components/toast/toast_store';
import {useFetchFileUri, type ShownAttachment} from '@queries/attachment_uris';

import {useCallGuard} from './use_call_guard';
import {useOnBlur} from './use_on_blur';
import {usePlayback} from './use_playback';

type Props = {
    attachment: ShownAttachment;
    uploadFraction: number | undefined;
    isOutgoing: boolean;
    onLongPress?: () => void;
};

export function AudioAttachment({attachment, ...props}: Props) {
    const {id} = attachment;
    const playback = usePlayback();
    const fetchFileUri = useFetchFileUri();
    const showError = useShowError();
    const activeTrack = useStore(playback.store, (state) => (state.activeTrack?.id === id ? state.activeTrack : null));
    const speed = useStore(playback.store, (state) => state.speed);
    const track = {id, durationSeconds: attachment.duration_s ?? 0, fetchUri: () => fetchFileUri(attachment)};

    const stopTrack = useCallback(() => playback.stopTrack(id), [playback, id]);
    const checkAudioAvailable = useCallGuard(stopTrack);
    useOnBlur(stopTrack);

    return (
        <VoiceNote
            {...props}
            state={activeTrack?.state ?? 'idle'}
            waveform={attachment.waveform}
            positionSeconds={activeTrack?.positionSeconds ?? 0}
            durationSeconds={(activeTrack ?? track).durationSeconds}
            speed={speed}
            onToggle={() => checkAudioAvailable() && void playback.toggleTrack(track).catch(showError)}
            onSeek={(fraction) => checkAudioAvailable() && void playback.seekTrack(track, fraction).catch(showError)}
            onChangeSpeed={() => playback.selectNextSpeed()}
        />
    );
}
