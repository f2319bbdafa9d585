import {createContactSchema} from './contact_schema';
import {MAX_CONTACT_FIELD_CHARACTERS, MAX_LABELS_PER_DOCUMENT} from './limits';

const BLANK_FORM = {name: 'Noura', phone: '', email: ' ', company: '', location: '', label_ids: []};

function validateForm(fields) {
    return createContactSchema('SA').validateSync({...BLANK_FORM, ...fields});
}

describe('createContactSchema', () => {
    it('casts blank fields to null', () => {
        expect(validateForm({})).toEqual({
            name: 'Noura',
            phone: null,
            email: null,
            company: null,
            location: null,
            label_ids: [],
        });
    });

    it('accepts the undefined that formik passes for an empty field', () => {
        expect(validateForm({phone: undefined, email: undefined})).toMatchObject({phone: null, email: null});
    });

    it.each([
        ['name', '\u200f  نورة \n السالم ', 'نورة السالم'],
        ['phone', '٠٥٠ ٠٠٠ ٠٠٠١', '+966500000001'],
        ['email', ' Noura+Shop@Example.com ', 'noura+shop@example.com'],
        ['email', 'mailto:noura@example.com', 'noura@example.com'],
        ['label_ids', ['vip', 'vip'], ['vip']],
    ])('casts %s %j to its stored form', (field, typed, expected) => {
        expect(validateForm({[field]: typed})[field]).toEqual(expected);
    });

    it.each([
        ['name', 'name_required', ' \u200f '],
        ['name', 'name_required', undefined],
        ['phone', 'invalid_phone_number', '05000'],
        ['email', 'invalid_email', 'noura@gmail'],
        ['email', 'invalid_email', 'noura@a.example, sara@a.example'],
        ['company', 'too_long', 'a'.repeat(MAX_CONTACT_FIELD_CHARACTERS + 1)],
        ['label_ids', 'too_many_labels', Array.from({length: MAX_LABELS_PER_DOCUMENT + 1}, (_, index) => `${index}`)],
    ])('refuses %s with %s', (field, errorKey, typed) => {
        expect(() => validateForm({[field]: typed})).toThrow(expect.objectContaining({path: field, message: errorKey}));
    });
});
