import type {Fault} from '../definition/faults';
import {getSecret, type PlanContext} from './plan_context';

function findUnsetVariables(context: PlanContext): Fault[] {
    const {staff, channels} = context.definition;
    return Object.entries({staff, channels}).flatMap(([section, entries]) =>
        entries.flatMap((entry, index) =>
            Object.entries(entry)
                .filter(([field, value]) => field.endsWith('_env') && value && !getSecret(context, value))
                .map(([field, value]) => ({
                    path: `${section}[${index}].${field}`,
                    message: `environment variable ${value} is not set`,
                })),
        ),
    );
}

function findAddressConflicts({stored: {workspaceAtAddress, workspaceId}}: PlanContext): Fault[] {
    if (!workspaceAtAddress || workspaceAtAddress.id === workspaceId) {
        return [];
    }
    return [{path: 'workspace.address', message: `is already the address of workspace ${workspaceAtAddress.id}`}];
}

function findRouteConflicts({stored}: PlanContext): Fault[] {
    return stored.requestedRoutes.flatMap((route, index) =>
        route && route.workspace_id !== stored.workspaceId
            ? {path: `channels[${index}].external_id`, message: `is connected to workspace ${route.workspace_id}`}
            : [],
    );
}

function findStaffConflicts({definition, stored}: PlanContext): Fault[] {
    const unlistedAgents = stored.agents.filter(
        (agent) =>
            agent.is_active &&
            !definition.staff.some(({email}) => email === agent.email) &&
            !stored.users.some(({uid}) => uid === agent.id),
    );
    return definition.staff.flatMap((entry, index) => {
        const faults: Fault[] = [];
        const extensionHolder = unlistedAgents.find(({extension}) => extension === entry.extension);
        if (extensionHolder) {
            const message = `belongs to ${extensionHolder.email}, who is active but not in the file`;
            faults.push({path: `staff[${index}].extension`, message});
        }
        const user = stored.users.find(({email}) => email?.toLowerCase() === entry.email);
        const agent = stored.agents.find(({email}) => email === entry.email);
        if (user && agent && user.uid !== agent.id) {
            const message = `belongs to Auth user ${user.uid}, but the stored agent has id ${agent.id}`;
            faults.push({path: `staff[${index}].email`, message});
        }
        return faults;
    });
}

function findUnlistedReactivations({definition, reactivatedEmails}: PlanContext): Fault[] {
    const unlistedEmails = reactivatedEmails.filter(
        (email) => !definition.staff.some((entry) => entry.email === email),
    );
    return unlistedEmails.length > 0
        ? [{path: 'staff', message: `does not list ${unlistedEmails.join(', ')}, named by --reactivate`}]
        : [];
}

/** Finds the faults that depend on the environment and on what the project already holds. */
export function findConflicts(context: PlanContext): Fault[] {
    return [
        ...findUnsetVariables(context),
        ...findAddressConflicts(context),
        ...findRouteConflicts(context),
        ...findStaffConflicts(context),
        ...findUnlistedReactivations(context),
    ];
}
