import {WebSocket} from 'ws';

const SDP = ['v=0', 'o=- 1 1 IN IP4 127.0.0.1', 's=-', 't=0 0', 'm=audio 9 UDP/TLS/RTP/SAVPF 0', 'a=sendrecv', ''].join(
    '\r\n',
);

/** Negotiates a fixed description and carries no media. ICE gathering never completes, as on a phone with a dead interface. */
class PeerConnectionStandIn extends EventTarget {
    iceGatheringState = 'gathering';
    senders = [];

    addTrack(track) {
        this.senders.push({track});
    }

    getSenders() {
        return this.senders;
    }

    async createOffer() {
        return {type: 'offer', sdp: SDP};
    }

    async createAnswer() {
        return {type: 'answer', sdp: SDP};
    }

    async setLocalDescription(description) {
        this.localDescription = description;
        setImmediate(() => this.dispatchEvent(Object.assign(new Event('icecandidate'), {candidate: {}})));
    }

    async setRemoteDescription() {}

    close() {}
}

/** Installs the globals that react-native-webrtc and React Native provide on a phone. */
export function installWebRtcStandIn() {
    const tracks = [];
    const getUserMedia = jest.fn(async () => {
        const track = {kind: 'audio', enabled: true, stop: jest.fn()};
        tracks.push(track);
        return {getTracks: () => [track]};
    });
    Object.assign(globalThis, {
        window: globalThis,
        WebSocket,
        RTCPeerConnection: PeerConnectionStandIn,
        RTCSessionDescription: function (description) {
            return description;
        },
    });
    Object.defineProperty(globalThis, 'navigator', {value: {mediaDevices: {getUserMedia}}, configurable: true});
    return {getUserMedia, tracks};
}
