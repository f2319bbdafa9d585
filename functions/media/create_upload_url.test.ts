import {MAX_ATTACHMENT_BYTES} from '@domain/limits';
import {createServerContext, invokeAs} from '@test/factories/server_context';

import {createUploadUrl} from './create_upload_url';

const REQUEST = {attachment_id: 'photo', mime: 'image/jpeg', size_bytes: 1024};

it("issues a key under the caller's own id", async () => {
    const context = await createServerContext();

    const response = await invokeAs(context, context.agent, createUploadUrl, REQUEST);

    expect(response.storage_key).toBe(`${context.workspaceId}/${context.agent.id}/photo`);
});

it.each([
    [{size_bytes: MAX_ATTACHMENT_BYTES + 1}, 'attachment_too_large'],
    [{size_bytes: 0}, 'attachment_empty'],
    [{size_bytes: -1}, 'invalid_request'],
    [{attachment_id: '../colleague/photo'}, 'invalid_request'],
    [{mime: 'jpeg'}, 'invalid_request'],
])('refuses %j with %s', async (overrides, code) => {
    const context = await createServerContext();

    const response = invokeAs(context, context.agent, createUploadUrl, {...REQUEST, ...overrides});

    await expect(response).rejects.toMatchObject({code});
});

it('refuses restricted staff', async () => {
    const context = await createServerContext();

    const response = invokeAs(context, context.restricted, createUploadUrl, REQUEST);

    await expect(response).rejects.toMatchObject({code: 'permission_denied'});
});
