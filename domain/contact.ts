export type ContactFields = {
    name: string;
    /** E.164. */
    phone: string | null;
    email: string | null;
    company: string | null;
    location: string | null;
    label_ids: string[];
};

export type Contact = ContactFields & {
    id: string;
    workspace_id: string;
    /** Normalized `name`; orders the Customers list. */
    sort_name: string;
};
