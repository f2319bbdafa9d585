export const ROLES = ['agent', 'supervisor', 'restricted'] as const;
export type Role = (typeof ROLES)[number];

export const AVAILABILITIES = ['online', 'busy', 'offline'] as const;
export type Availability = (typeof AVAILABILITIES)[number];

export const LANGUAGES = ['en', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A member of staff. `id` is the Firebase Authentication uid. */
export type Agent = {
    id: string;
    workspace_id: string;
    name: string;
    email: string;
    role: Role;
    availability: Availability;
    extension: string | null;
    language: Language;
    avatar_url: string | null;
    /** An ID token outlives a disabled account by up to an hour, so rules and callables read this instead. */
    is_active: boolean;
};
