import type {Request} from 'express';
import type {Firestore} from 'firebase-admin/firestore';
import {onRequest, type HttpsFunction} from 'firebase-functions/https';

type BareUpdate = {path: string; fields: Record<string, unknown>};

/** The benchmark's baseline: a function that does nothing but one write. */
export function createBareUpdateFunction(firestore: Firestore): HttpsFunction {
    return onRequest(async ({body}: Request<object, unknown, BareUpdate>, response) => {
        await firestore.doc(body.path).update(body.fields);
        response.sendStatus(204);
    });
}
