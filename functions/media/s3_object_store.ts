import {GetObjectCommand, HeadObjectCommand, NotFound, PutObjectCommand, S3Client} from '@aws-sdk/client-s3';
import {getSignedUrl} from '@aws-sdk/s3-request-presigner';

import type {ObjectStore} from './object_store';

type S3Settings = {
    endpoint: string;
    region: string;
    bucket: string;
    accessKeyId: string;
    secretAccessKey: string;
};

const UPLOAD_URL_LIFETIME_SECONDS = 10 * 60;

export function createS3ObjectStore({endpoint, region, bucket, ...credentials}: S3Settings): ObjectStore {
    const client = new S3Client({
        endpoint,
        region,
        credentials,
        forcePathStyle: true,
        // The default would sign the checksum of an empty body into every upload URL.
        requestChecksumCalculation: 'WHEN_REQUIRED',
        responseChecksumValidation: 'WHEN_REQUIRED',
    });

    return {
        async createUploadUrl(key, {size_bytes: sizeBytes, mime}) {
            const command = new PutObjectCommand({
                Bucket: bucket,
                Key: key,
                ContentLength: sizeBytes,
                ContentType: mime,
                // Prevents the uploader from replacing a file after it has been checked and sent.
                IfNoneMatch: '*',
            });
            const url = await getSignedUrl(client, command, {
                expiresIn: UPLOAD_URL_LIFETIME_SECONDS,
                signableHeaders: new Set(['content-type']),
            });
            return {url, headers: {'Content-Type': mime, 'If-None-Match': '*'}};
        },

        createDownloadUrl(key, lifetimeSeconds) {
            return getSignedUrl(client, new GetObjectCommand({Bucket: bucket, Key: key}), {expiresIn: lifetimeSeconds});
        },

        async getObjectInfo(key) {
            try {
                const response = await client.send(new HeadObjectCommand({Bucket: bucket, Key: key}));
                return {size_bytes: response.ContentLength ?? 0, mime: response.ContentType ?? ''};
            } catch (error) {
                if (error instanceof NotFound) {
                    return null;
                }
                throw error;
            }
        },

        async putObject(key, bytes, mime) {
            await client.send(new PutObjectCommand({Bucket: bucket, Key: key, Body: bytes, ContentType: mime}));
        },
    };
}
