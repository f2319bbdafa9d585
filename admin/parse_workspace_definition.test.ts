import {MAX_WORKSPACE_LIST_SIZE} from '@domain/limits';
import {EXAMPLE_TEXT} from '@test/factories/provisioning';

import {parseWorkspaceDefinition} from './parse_workspace_definition';

const example = parseWorkspaceDefinition(EXAMPLE_TEXT).definition;

function replaceInExample(original, replacement) {
    expect(EXAMPLE_TEXT).toContain(original);
    return EXAMPLE_TEXT.replace(original, replacement);
}

function getFaults(text) {
    try {
        parseWorkspaceDefinition(text);
        return [];
    } catch (error) {
        return error.message.split('\n  ').slice(1);
    }
}

it('keeps the leading zero of an unquoted extension', () => {
    expect(example.staff[0].extension).toBe('0201');
});

it('keeps the plus sign of an unquoted phone number', () => {
    const {definition} = parseWorkspaceDefinition(replaceInExample('extension: 0201', 'extension: +966500000001'));

    expect(definition.staff[0].extension).toBe('+966500000001');
});

it('keeps every digit of an id that a number cannot hold', () => {
    expect(example.channels[0].external_id).toBe('106540352242922001');
});

it.each([
    ['address: darhome.example.com', 'address: HTTPS://DarHome.example.com/'],
    ['default_region: SA', 'default_region: sa'],
    ['week_start_day: sunday', 'week_start_day: ٠'],
    ['email: layla@darhome.example.com', 'email: " Layla@DarHome.Example.com\u200f"'],
    ['- omar@darhome.example.com', '- OMAR@darhome.example.com'],
    ['extension: 0201', 'extension: ٠٢٠١'],
    ['extension: 0201', 'extension: 0201 # front desk'],
    ['role: supervisor', 'role: Supervisor'],
    ['role: restricted', 'role: restricted\n    extension:\n    language: null'],
    ['auto_assign: true', 'auto_assign: Yes'],
    ["'#d24b4e'", 'D24B4E'],
    ['shortcode: hello', 'shortcode: /Hello'],
    ['type: add_label, value: Returns', 'type: Add_Label, value: RETURNS'],
    ['default_team: Support', 'default_team: support'],
    ['language: en_US', 'language: en-us'],
    ['{{2}}', '{{ ٢ }}'],
])('gives the same definition when %j is typed as %j', (original, replacement) => {
    expect(parseWorkspaceDefinition(replaceInExample(original, replacement)).definition).toEqual(example);
});

it.each([
    ['role: supervisor', 'role: boss', 'line 19: staff entry 1 (layla@darhome.example.com), role: must be one of'],
    ['    role: supervisor\n', '', 'line 17: staff entry 1 (layla@darhome.example.com), role: is required'],
    ['language: ar', 'langauge: ar', 'line 25: staff entry 2 (omar@darhome.example.com), langauge: is not a known'],
    ['macros:', 'macro:', 'line 48: macro: is not a known field'],
    ['tariq@darhome', 'OMAR@darhome', 'email: "omar@darhome.example.com" is already used by entry 2 of staff'],
    ['tariq@darhome.example.com', 'tariq', 'email: must be an email address, not "tariq"'],
    ['    sip_password_env: SIP_PASSWORD_0201\n', '', 'sip_password_env: is required for an extension on the pbx'],
    ['address: darhome.example.com', 'address: dar home', 'line 6: workspace, address: must be a host name'],
    ['default_region: SA', 'default_region: KSA', 'default_region: must be a two-letter country code'],
    ['week_start_day: sunday', 'week_start_day: 7', 'week_start_day: must be a weekday'],
    ['wss://', 'ws://', 'pbx, websocket_url: must be a URL that starts with wss://'],
    ['auto_assign: true', 'auto_assign: maybe', 'auto_assign: must be true or false'],
    ['- omar@darhome', '- huda@darhome', 'line 36: teams entry 1 (Support), members entry 2: "huda@'],
    ["'#d24b4e'", '#d24b4e', 'line 40: labels entry 1 (Returns), color: YAML reads #d24b4e as a comment'],
    ["'#d24b4e'", 'red', 'color: must be a colour such as'],
    ['body: شكراً لتواصلك معنا', 'body: Order #12 is ready', 'body: YAML reads #12 as a comment'],
    ['body: شكراً لتواصلك معنا', 'body: {{contact.name}}', 'body: must be text; put quotes around'],
    ['body: شكراً لتواصلك معنا', `body: ${'a'.repeat(10_001)}`, 'body: has 10001 characters; the limit is 10000'],
    ['shortcode: شكرا', 'shortcode: /HELLO', 'shortcode: "hello" is already used by entry 1 of saved_replies'],
    ['shortcode: hello', 'shortcode: good day', 'shortcode: must be one word'],
    ['{{agent.first_name}}', '{{name}}', 'body: {{name}} is not a variable'],
    ['value: pending', 'value: snoozed', 'actions entry 5, value: must be one of open, pending, resolved'],
    ['value: Returns', 'value: Refunds', 'value: "Refunds" is not the title of any entry in labels'],
    ['type: set_priority', 'type: archive', 'actions entry 2, type: must be one of'],
    ['default_team: Support', 'default_team: Sales', 'default_team: "Sales" is not the name of any entry in teams'],
    ['106540352242922001', '+966500000001', 'external_id: must be the numeric id'],
    ['    access_token_env: WHATSAPP_ACCESS_TOKEN\n', '', 'access_token_env: is required for a whatsapp channel'],
    ['WEBCHAT_SECRET', 'WEBCHAT_SECRET\n    verify_token_env: TOKEN', 'does not apply to a webchat channel'],
    ['channel: WhatsApp', 'channel: Website', 'channel: must name a channel of type whatsapp'],
    ['{{2}}', '{{3}}', 'body: must number its variables'],
    ['plan: standard', 'plan: standard\n  plan: pro', 'line 8: invalid YAML: Map keys must be unique'],
    ['  plan: standard', '\tplan: standard', 'line 7: invalid YAML: indent with spaces, not tabs'],
    ['plan: standard', 'plan:\u00a0standard', 'line 7: invalid YAML: replace the no-break space'],
    ['body: شكراً', 'body: {{contact.name}} شكراً', 'line 46: invalid YAML: a value that starts with {{ needs quotes'],
    ['plan: standard', 'plan: *standard*', 'line 7: invalid YAML: a value that starts with * needs quotes'],
])('reports one located fault when %j is changed (case %#)', (original, replacement, expectedFault) => {
    expect(getFaults(replaceInExample(original, replacement))).toEqual([expect.stringContaining(expectedFault)]);
});

it.each(['\r\n', '\r'])('reads a file whose lines end in %j', (lineEnding) => {
    expect(parseWorkspaceDefinition(EXAMPLE_TEXT.replaceAll('\n', lineEnding)).definition).toEqual(example);
});

it('refuses a list that is longer than the app reads', () => {
    const labels = Array.from({length: MAX_WORKSPACE_LIST_SIZE}, (_, index) => `  - {title: L${index}, color: fff}\n`);

    const faults = getFaults(replaceInExample('labels:\n', `labels:\n${labels.join('')}`));

    expect(faults).toEqual([expect.stringContaining('labels: must list at most 1000 entries')]);
});

it('lists every fault in line order', () => {
    const text = EXAMPLE_TEXT.replace('value: Returns', 'value: Refunds')
        .replace('role: agent', 'role: boss')
        .replace("'#d24b4e'", '#d24b4e');

    expect(getFaults(text).map((fault) => fault.split(':')[0])).toEqual(['line 24', 'line 40', 'line 51']);
});

it('does not repeat a secret that was pasted in place of a variable name', () => {
    const [fault] = getFaults(replaceInExample('META_APP_SECRET', 'f00dfeed'));

    expect(fault).toMatch(/signing_secret_env: must be the name of an environment variable/);
    expect(fault).not.toContain('f00dfeed');
});

it.each([
    ['', 'line 1: workspace: is required'],
    ['- item', 'line 1: the file: must be a mapping'],
    ['workspace:\nstaff: nobody', 'line 2: staff: must be a list'],
    ['staff:\n  -\n  - layla', 'line 3: staff entry 2: must be a mapping'],
])('refuses the file %j', (text, expectedFault) => {
    expect(getFaults(text)).toContainEqual(expect.stringContaining(expectedFault));
});
