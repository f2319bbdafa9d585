import {updateCall, usePhoneStore} from './phone_store';

export function useCallControls() {
    const store = usePhoneStore();
    const getLine = () => store.getState().line;

    return {
        answerCall: () => {
            // A second tap can arrive before the button has been removed.
            if (store.getState().call?.phase === 'incoming') {
                updateCall(store, {phase: 'answering'});
                getLine()?.answerCall();
            }
        },
        endCall: () => getLine()?.endCall(),
        setMuted: (isMuted: boolean) => {
            getLine()?.setMuted(isMuted);
            updateCall(store, {isMuted});
        },
        setSpeakerEnabled: (isSpeakerEnabled: boolean) => {
            getLine()?.setSpeakerEnabled(isSpeakerEnabled);
            updateCall(store, {isSpeakerEnabled});
        },
        sendTone: (tone: string) => getLine()?.sendTone(tone),
        setMinimized: (isMinimized: boolean) => updateCall(store, {isMinimized}),
        dismissEndedCall: () => store.setState(({call}) => ({call: call?.end ? null : call})),
    };
}
