import {normalizeWorkspaceAddress} from './workspace_address';

describe('normalizeWorkspaceAddress', () => {
    it.each([
        'chat.darhome.example',
        '  Chat.DarHome.Example ',
        'HTTPS://chat.darhome.example/',
        'http://chat.darhome.example',
        'https:/chat.darhome.example',
        'https://chat.darhome.example/inbox?id=1#top',
        'https://chat.darhome.example:443',
        'chat. Darhome. example',
        'chat.darhome.example. ',
        '\u200fchat.darhome.example\u200e\n',
    ])('returns the host of %j', (input) => {
        expect(normalizeWorkspaceAddress(input)).toBe('chat.darhome.example');
    });

    it('keeps a port other than the default', () => {
        expect(normalizeWorkspaceAddress('darhome.example:٨٤٤٣/')).toBe('darhome.example:8443');
    });

    it.each([
        '',
        'https://',
        'darhome',
        'dar home.example',
        'darhome..example',
        'omar@darhome.example',
        'ftp://darhome.example',
    ])('returns null for %j', (input) => {
        expect(normalizeWorkspaceAddress(input)).toBeNull();
    });
});
