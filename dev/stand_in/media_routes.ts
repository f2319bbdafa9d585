import {setTimeout} from 'node:timers/promises';

import {json, raw, Router, type Request, type Response} from 'express';
import {boolean, number, object} from 'yup';

import type {MediaBehavior} from './protocol';

type StoredObject = {bytes: Buffer; mime: string};

const MAX_OBJECT_SIZE = '100mb';

const mediaBehaviorSchema = object({delay_ms: number().min(0).default(0), is_failing: boolean().default(false)});

function sendObject(request: Request, response: Response, {bytes, mime}: StoredObject): void {
    // `response.set` would append a charset, and the server compares the type with the one that was uploaded.
    response.setHeader('content-type', mime);
    response.set({'accept-ranges': 'bytes', 'content-security-policy': 'sandbox'});

    const ranges = request.range(bytes.length);
    if (ranges === -1) {
        response.status(416).set('content-range', `bytes */${bytes.length}`).end();
        return;
    }
    const range = Array.isArray(ranges) ? ranges[0] : undefined;
    if (range) {
        response.status(206).set('content-range', `bytes ${range.start}-${range.end}/${bytes.length}`);
    }
    response.send(range ? bytes.subarray(range.start, range.end + 1) : bytes);
}

/** The media store. The first segment of a storage key is the workspace id, which selects the upload behavior. */
export function createMediaRoutes(): Router {
    const objectsByKey = new Map<string, StoredObject>();
    const behaviorsByWorkspaceId = new Map<string, MediaBehavior>();
    const router = Router();

    router.put('/media-behavior/:workspaceId', json(), (request, response) => {
        behaviorsByWorkspaceId.set(request.params.workspaceId, mediaBehaviorSchema.validateSync(request.body));
        response.sendStatus(204);
    });

    router.put('/media/*segments', raw({type: () => true, limit: MAX_OBJECT_SIZE}), async (request, response) => {
        const [workspaceId = ''] = request.params.segments;
        const behavior = behaviorsByWorkspaceId.get(workspaceId);
        await setTimeout(behavior?.delay_ms ?? 0);
        if (behavior?.is_failing) {
            response.sendStatus(503);
            return;
        }
        objectsByKey.set(request.path, {
            bytes: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
            mime: request.get('content-type') ?? 'application/octet-stream',
        });
        response.sendStatus(200);
    });

    router.get('/media/*segments', (request, response) => {
        const storedObject = objectsByKey.get(request.path);
        if (storedObject) {
            sendObject(request, response, storedObject);
        } else {
            response.sendStatus(404);
        }
    });

    return router;
}
