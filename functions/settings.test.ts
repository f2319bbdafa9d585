import {buildProductionEnvironment} from '@test/server/production_environment';

import {readSettings} from './settings';

function setEnvironment(overrides) {
    jest.replaceProperty(process, 'env', {
        ...buildProductionEnvironment('provider', 'https://a.example'),
        ...overrides,
    });
}

afterEach(() => jest.restoreAllMocks());

it('names every missing setting', () => {
    setEnvironment({WEB_API_KEY: ' ', PUSH_RELAY_TOKEN: undefined});

    expect(readSettings).toThrow('missing settings: WEB_API_KEY, PUSH_RELAY_TOKEN;');
});

it.each([
    [undefined, 'https://graph.facebook.com/v26.0'],
    ['https://graph.example/v27.0/', 'https://graph.example/v27.0'],
])('reads GRAPH_API_URL %s as %s', (value, expectedUrl) => {
    setEnvironment({GRAPH_API_URL: value});

    expect(readSettings().graphApiUrl).toBe(expectedUrl);
});

it('trims the line break of a secret that was stored from a file', () => {
    setEnvironment({PUSH_RELAY_TOKEN: 'relay-token\n'});

    expect(readSettings().pushRelay.token).toBe('relay-token');
});
