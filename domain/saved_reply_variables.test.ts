import {fillVariables, findVariables} from './saved_reply_variables';

it.each([
    ['{{contact.name}} / {{agent.name}}', 'Noura Al-Salem', 'Noura Al-Salem / Omar Farouk'],
    ['{{ contact.first_name }} / {{agent.first_name}}', 'Noura Al-Salem', 'Noura / Omar'],
    ['أهلاً {{contact.first_name}}', 'نورة السالم', 'أهلاً نورة'],
    ['Hello {{contact.name}}', 'A$& {{agent.name}}', 'Hello A$& {{agent.name}}'],
    ['Hello {{contact.name}}', '+966 50 000 0001', 'Hello {{contact.name}}'],
    ['Hello {{contact.nickname}}', 'Noura', 'Hello {{contact.nickname}}'],
])('fills %j for the contact %j as %j', (text, contactName, expected) => {
    expect(fillVariables(text, {contactName, agentName: 'Omar Farouk'})).toBe(expected);
});

it.each([
    ['Hello {{ contact.name }}, {{agent.nickname}} here', ['contact.name', 'agent.nickname']],
    ['Use {{braces}} or {contact.name}', []],
])('finds in %j the variables %j', (text, expected) => {
    expect(findVariables(text)).toEqual(expected);
});
