import {DomainError} from '@domain/errors';
import {WORKSPACE_CONFIG_PATH, workspaceConfigSchema, type WorkspaceConfig} from '@domain/workspace_config';

const TIMEOUT_MS = 15_000;

async function fetchWithTimeout(url: string): Promise<Response> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
        return await fetch(url, {signal: controller.signal});
    } catch (error) {
        throw new DomainError('workspace_unreachable', `GET ${url} failed: ${String(error)}`);
    } finally {
        clearTimeout(timer);
    }
}

export async function fetchWorkspaceConfigFromUrl(url: string): Promise<WorkspaceConfig> {
    const response = await fetchWithTimeout(url);
    if (response.status >= 500) {
        throw new DomainError('server_busy', `GET ${url} returned status ${response.status}`);
    }
    try {
        return await workspaceConfigSchema.validate(await response.json());
    } catch (error) {
        throw new DomainError('unknown_workspace', `GET ${url} returned no workspace config: ${String(error)}`);
    }
}

export function fetchWorkspaceConfig(address: string): Promise<WorkspaceConfig> {
    return fetchWorkspaceConfigFromUrl(`https://${address}${WORKSPACE_CONFIG_PATH}`);
}
