/** expo-audio runs only on a phone, so this stands in for its player. */
function createPlayer(platform) {
    const nativePlayer = {
        addListener: () => ({remove: jest.fn()}),
        pause: jest.fn(),
        remove: jest.fn(),
        release: jest.fn(),
    };
    jest.resetModules();
    jest.doMock('expo-audio', () => ({createAudioPlayer: () => nativePlayer}));
    jest.doMock('react-native', () => ({Platform: {OS: platform}}));
    return {nativePlayer, player: jest.requireActual('./audio_player').createAudioPlayer('voice.m4a', jest.fn())};
}

it('releases on iOS without the pause that would deactivate the audio session of a call', () => {
    const {player, nativePlayer} = createPlayer('ios');

    player.release();

    expect(nativePlayer.pause).not.toHaveBeenCalled();
});

it('releases on Android with the pause that gives up the audio focus', () => {
    const {player, nativePlayer} = createPlayer('android');

    player.release();

    expect(nativePlayer.pause).toHaveBeenCalled();
});
