import {createFakeAudioPlayer} from '@dev/app/media/fake_audio_player';

import {createPlayback} from './playback';

function buildTrack(id, overrides = {}) {
    return {id, durationSeconds: 20, fetchUri: async () => `https://media.example/${id}`, ...overrides};
}

function createTestPlayback() {
    const players = [];
    const playback = createPlayback((uri, onStatus) => {
        players.push(createFakeAudioPlayer(uri, onStatus));
        return players.at(-1);
    });
    return {...playback, players, getActiveTrack: () => playback.store.getState().activeTrack};
}

it('stops the playing voice note when another starts', async () => {
    const {toggleTrack, players} = createTestPlayback();
    await toggleTrack(buildTrack('first'));

    await toggleTrack(buildTrack('second'));

    expect(players).toMatchObject([{isReleased: true}, {isReleased: false, status: {state: 'playing'}}]);
});

it('does not play a voice note whose URL arrives after another has started', async () => {
    const {toggleTrack, players} = createTestPlayback();

    await Promise.all([toggleTrack(buildTrack('first')), toggleTrack(buildTrack('second'))]);

    expect(players).toMatchObject([{uri: 'https://media.example/second'}]);
});

it('resumes from where it was paused', async () => {
    const {toggleTrack, players, getActiveTrack} = createTestPlayback();
    await toggleTrack(buildTrack('note'));
    players[0].emitStatus({positionSeconds: 7});
    await toggleTrack(buildTrack('note'));

    await toggleTrack(buildTrack('note'));

    expect(getActiveTrack()).toMatchObject({state: 'playing', positionSeconds: 7});
});

it('starts at the chosen position when an idle voice note is sought', async () => {
    const {seekTrack, getActiveTrack} = createTestPlayback();

    await seekTrack(buildTrack('note'), 0.25);

    expect(getActiveTrack()).toMatchObject({state: 'playing', positionSeconds: 5});
});

it("seeks by the player's duration when the attachment states none", async () => {
    const {toggleTrack, seekTrack, players, getActiveTrack} = createTestPlayback();
    const track = buildTrack('note', {durationSeconds: 0});
    await toggleTrack(track);
    players[0].emitStatus({durationSeconds: 60});

    await seekTrack(track, 0.5);

    expect(getActiveTrack().positionSeconds).toBe(30);
});

it.each([
    [1, 1.5],
    [2, 2],
    [3, 1],
])('after %d changes of speed plays at %d', async (changeCount, expectedSpeed) => {
    const {toggleTrack, selectNextSpeed, players} = createTestPlayback();
    await toggleTrack(buildTrack('note'));

    Array.from({length: changeCount}, selectNextSpeed);

    expect(players[0].speed).toBe(expectedSpeed);
});

it('returns to idle at the end', async () => {
    const {toggleTrack, players, getActiveTrack} = createTestPlayback();
    await toggleTrack(buildTrack('note'));

    players[0].emitStatus({state: 'ended'});

    expect(getActiveTrack()).toBeNull();
});

it('marks a voice note failed when it gets no URL', async () => {
    const {toggleTrack, getActiveTrack} = createTestPlayback();

    await toggleTrack(buildTrack('note', {fetchUri: () => Promise.reject(new Error('offline'))}));

    expect(getActiveTrack().state).toBe('failed');
});
