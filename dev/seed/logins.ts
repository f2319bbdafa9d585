export const SEED_PASSWORD = 'jawab-dev';

/** Each name is a file in `workspaces/`, and the first label of the domain that the file uses throughout. */
export type WorkspaceName = 'darhome' | 'sidra';

/** The local part of the email of each member of Dar Home's staff. */
export type StaffName = 'layla' | 'omar' | 'huda' | 'karim' | 'reem' | 'james' | 'fatima' | 'tariq' | 'samir';

export function getSeedDomain(workspaceName: WorkspaceName, suffix: string): string {
    return `${workspaceName}${suffix}.example`;
}

export function getSeedLogins(suffix = '') {
    function buildLogin(workspaceName: WorkspaceName, localPart: string, description: string) {
        const domain = getSeedDomain(workspaceName, suffix);
        return {address: `chat.${domain}`, email: `${localPart}@${domain}`, password: SEED_PASSWORD, description};
    }

    return {
        supervisor: buildLogin('darhome', 'layla', 'supervisor, extension 201'),
        agent: buildLogin('darhome', 'omar', 'agent, extension 202'),
        arabicAgent: buildLogin('darhome', 'huda', 'agent who uses Arabic'),
        agentWithoutExtension: buildLogin('darhome', 'james', 'agent with no extension'),
        restricted: buildLogin('darhome', 'tariq', 'restricted staff'),
        disabled: buildLogin('darhome', 'samir', 'disabled account'),
        revoked: buildLogin('darhome', 'fatima', 'session is revoked a few seconds after each sign-in'),
        emptyWorkspace: buildLogin('sidra', 'nadia', 'supervisor of an empty workspace'),
    };
}

export type SeedLogins = ReturnType<typeof getSeedLogins>;
