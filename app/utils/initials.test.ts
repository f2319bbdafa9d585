import {getInitials} from './initials';

it.each([
    ['Layla Haddad', 'LH'],
    ['Noura Al-Salem', 'NS'],
    ['  mia  ', 'M'],
    ['🌸 Sara Khalil 🌸', 'SK'],
    ['أحمد القحطاني', 'أ'],
    ['+966 50 000 0001', ''],
])('abbreviates %s as %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
});
