/** The contact form's values, as typed. */
export function buildContactFields(overrides = {}) {
    return {name: 'Noura Al-Salem', phone: '', email: '', company: '', location: '', label_ids: [], ...overrides};
}
