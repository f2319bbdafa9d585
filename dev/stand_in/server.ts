import {once} from 'node:events';
import path from 'node:path';

import express, {type ErrorRequestHandler, type RequestHandler} from 'express';
import type {Firestore} from 'firebase-admin/firestore';
import {ValidationError} from 'yup';

import {LOOPBACK_HOST, PORTS} from '../addresses';
import {createChannelRoutes} from './channel_routes';
import {createCustomerRoutes} from './customer_routes';
import {createMediaRoutes} from './media_routes';
import {createPushRoutes} from './push_routes';
import {createWorkspaceRoutes} from './workspace_routes';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const allowLoopbackOrigins: RequestHandler = (request, response, next) => {
    const origin = request.get('origin') ?? '';
    response.vary('origin');
    if (LOOPBACK_ORIGIN_PATTERN.test(origin)) {
        response.set({
            'access-control-allow-origin': origin,
            'access-control-allow-methods': '*',
            'access-control-allow-headers': '*',
            'access-control-expose-headers': '*',
        });
    }
    if (request.method === 'OPTIONS') {
        response.sendStatus(204);
    } else {
        next();
    }
};

const sendValidationError: ErrorRequestHandler = (error, _request, response, next) => {
    if (error instanceof ValidationError) {
        response.status(400).type('text').send(error.message);
    } else {
        next(error);
    }
};

/** Resolves to the function that stops the server. */
export async function startStandInServer(firestore: Firestore): Promise<() => Promise<void>> {
    const server = express()
        .use(allowLoopbackOrigins)
        .use(express.static(path.join(__dirname, 'page')))
        .use(createWorkspaceRoutes(firestore), createMediaRoutes(), createPushRoutes(), createChannelRoutes())
        .use(createCustomerRoutes(firestore))
        .use(sendValidationError)
        .listen(PORTS.standIn, LOOPBACK_HOST);
    await once(server, 'listening');

    return async () => {
        server.close();
        server.closeAllConnections();
        await once(server, 'close');
    };
}
