/** NetInfo runs only on a phone. Like its source, this stand-in reports the state to its listener on `refresh`. */
function startMonitor() {
    const system = {isConnected: true};
    const netInfo = {configure: jest.fn(), addEventListener: jest.fn(), refresh: async () => reportConnection()};
    const appState = {addEventListener: jest.fn()};
    const reportConnection = () => netInfo.addEventListener.mock.calls[0][0]({...system});

    jest.resetModules();
    jest.doMock('@react-native-community/netinfo', () => netInfo);
    jest.doMock('react-native', () => ({AppState: appState}));
    const monitor = jest.requireActual('./network_monitor').createNetworkMonitor();
    const [[, setAppState]] = appState.addEventListener.mock.calls;
    return {monitor, system, netInfo, reportConnection, setAppState};
}

it('turns off the reachability probe, which would contact another host', () => {
    const {netInfo} = startMonitor();

    const [[{reachabilityShouldRun}]] = netInfo.configure.mock.calls;

    expect(reachabilityShouldRun()).toBe(false);
});

it.each([
    [false, false],
    [null, true],
])('when isConnected is %s, isOnline is %s', (isConnected, expected) => {
    const {monitor, system, reportConnection} = startMonitor();
    system.isConnected = isConnected;

    reportConnection();

    expect(monitor.isOnline()).toBe(expected);
});

it('notices on resuming that the network returned while the app was in the background', () => {
    const {monitor, system, reportConnection, setAppState} = startMonitor();
    system.isConnected = false;
    reportConnection();
    system.isConnected = true;

    setAppState('active');

    expect(monitor.isOnline()).toBe(true);
});
