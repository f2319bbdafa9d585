import {json, Router, type Request} from 'express';
import {number} from 'yup';

import type {PushNotification} from '@functions/push/push_relay';

const skippedCountSchema = number().integer().min(0).default(0).label('after');

/** The push relay. It keeps every notification, so a device that was closed finds them when it next asks. */
export function createPushRoutes(): Router {
    const notificationsByToken = new Map<string, PushNotification[]>();
    const getNotifications = (token: string) => notificationsByToken.get(token) ?? [];
    const router = Router();

    router.post('/push', json({limit: '5mb'}), (request: Request<object, unknown, PushNotification[]>, response) => {
        for (const notification of request.body) {
            const {token} = notification.registration;
            notificationsByToken.set(token, [...getNotifications(token), notification]);
        }
        response.sendStatus(204);
    });

    router.get('/push/:token', (request, response) => {
        response.json(
            getNotifications(request.params.token).slice(skippedCountSchema.validateSync(request.query.after)),
        );
    });

    return router;
}
