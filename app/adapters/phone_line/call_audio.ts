/** What a call needs from the device, apart from WebRTC. */
export type CallAudio = {
    setRingtoneEnabled: (isEnabled: boolean) => void;
    setRingbackEnabled: (isEnabled: boolean) => void;
    setSpeakerEnabled: (isEnabled: boolean) => void;
    /** Called once the microphone is granted. */
    startSession: () => void;
    /** Also called for a call whose session never started. */
    stopSession: () => void;
};
