import {countTemplateVariables, fillTemplate} from './template_variables';

it.each([
    ['Thank you', 0],
    ['{{1}} and {{1}}', 1],
    ['{{2}} before {{1}}', 2],
])('%j has %i variables', (body, expected) => {
    expect(countTemplateVariables(body)).toBe(expected);
});

it.each([
    [['Noura', '1042'], 'Hello Noura, order 1042'],
    [[' Noura\n\tAl-Salem ', '1042'], 'Hello Noura Al-Salem, order 1042'],
    [['{{2}}', '$&'], 'Hello {{2}}, order $&'],
    [[' '], 'Hello {{1}}, order {{2}}'],
])('fills a template with %j as %j', (variables, expected) => {
    expect(fillTemplate('Hello {{1}}, order {{2}}', variables)).toBe(expected);
});
