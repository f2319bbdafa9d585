/** WhatsApp identifies a customer by the E.164 number without its plus sign. */
export function getWhatsAppCustomerId(phone: string): string {
    return phone.slice(1);
}

/** Returns null for a business-scoped user id such as `SA.1349`, which WhatsApp uses where the number is hidden. */
export function getWhatsAppPhoneNumber(customerId: string): string | null {
    return /^\d+$/.test(customerId) ? `+${customerId}` : null;
}
