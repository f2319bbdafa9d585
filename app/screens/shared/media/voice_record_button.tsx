import {useState} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

import {PermissionSheet} from '@components/media/permission_sheet';
import {RecordingOverlay} from '@components/media/recording_overlay';
import {RING_TARGET_STYLE, RingIcon} from '@components/media/ring_icon';
import {ScreenOverlay} from '@components/media/screen_overlay';
import {useCoverBackground} from '@components/modal_background';
import {useLocale} from '@i18n/locale_context';
import {useBackKey} from '@utils/use_back_key';

import {useVoiceRecording, type VoiceRecordingOptions} from './use_voice_recording';

const HOLD_DELAY_MS = 150;
const CANCEL_DISTANCE = 64;
const ACCESSIBILITY_ACTIONS = [{name: 'activate'}];

/** Hold to record, slide up to cancel. Activating it with a screen reader records without holding. */
export function VoiceRecordButton(options: VoiceRecordingOptions) {
    const {translate} = useLocale();
    const recording = useVoiceRecording(options);
    const [isCancelling, setIsCancelling] = useState(false);
    const heldMode = isCancelling ? 'cancelling' : 'held';

    useBackKey(recording.phase === 'recording', recording.discardRecording);
    useCoverBackground(recording.phase === 'recording' && recording.isHandsFree);

    const hold = Gesture.Pan()
        .withTestId('media.record.hold')
        .runOnJS(true)
        .activateAfterLongPress(HOLD_DELAY_MS)
        .onStart(recording.startHeld)
        .onUpdate(({translationY}) => setIsCancelling(translationY < -CANCEL_DISTANCE))
        .onEnd(({translationY}, isReleased) => {
            setIsCancelling(false);
            // The system cancels the gesture for a permission prompt or an incoming call.
            if (isReleased && translationY >= -CANCEL_DISTANCE) {
                recording.sendRecording();
            } else {
                recording.discardRecording();
            }
        });
    const tap = Gesture.Tap().withTestId('media.record.tap').runOnJS(true).onStart(recording.showHint);

    return (
        <>
            <GestureDetector gesture={Gesture.Race(hold, tap)}>
                <View
                    accessible
                    role='button'
                    aria-label={translate('media.record')}
                    // TalkBack sends the action, and VoiceOver the tap.
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={recording.startHandsFree}
                    onAccessibilityTap={recording.startHandsFree}
                    style={RING_TARGET_STYLE}
                >
                    <RingIcon name='microphone-outline' isActive={recording.phase !== 'idle'} />
                </View>
            </GestureDetector>
            {recording.phase === 'recording' ? (
                <ScreenOverlay>
                    <RecordingOverlay
                        mode={recording.isHandsFree ? 'hands_free' : heldMode}
                        levels={recording.levels}
                        durationSeconds={recording.durationSeconds}
                        onSend={recording.sendRecording}
                        onDiscard={recording.discardRecording}
                    />
                </ScreenOverlay>
            ) : null}
            <PermissionSheet
                permission='microphone'
                isOpen={recording.isPermissionDenied}
                onClose={recording.dismissPermissionSheet}
            />
        </>
    );
}
