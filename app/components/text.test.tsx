import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import {LOCALES} from '@i18n/locale';
import {LocaleContext} from '@i18n/locale_context';

import {Text} from './text';

afterEach(() => jest.restoreAllMocks());

it.each([
    {name: 'marks a phone number', direction: 'content', text: '+966 50 000 0001', mark: '\u200e'},
    {name: 'marks a sentence that begins with a Latin word', direction: undefined, text: 'Jawab جاهز', mark: '\u200f'},
    {name: 'does not mark text whose first letter decides', direction: 'content', text: 'Hello', mark: ''},
])('in Arabic on Android, $name', ({direction, text, mark}) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    render(
        <LocaleContext value={LOCALES.ar}>
            <Text direction={direction}>{text}</Text>
        </LocaleContext>,
    );

    expect(screen.getByText(mark + text)).toBeOnTheScreen();
});
