import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {CreateBucketCommand, PutObjectCommand, S3Client} from '@aws-sdk/client-s3';

import {LOOPBACK_HOST} from '@dev/addresses';
import {waitUntil} from '@test/wait_until';

import {findFreePorts} from './free_ports';

const PORT_OPTIONS = ['s3', 'master', 'volume', 'filer'].flatMap((name) => [`${name}.port`, `${name}.port.grpc`]);
const START_TIMEOUT_MS = 80_000;

async function createWritableBucket({endpoint, region, bucket, ...credentials}) {
    const client = new S3Client({endpoint, region, credentials, forcePathStyle: true});
    await waitUntil(() => client.send(new CreateBucketCommand({Bucket: bucket})), START_TIMEOUT_MS);
    // The S3 gateway answers before the volume server has registered.
    await waitUntil(() => client.send(new PutObjectCommand({Bucket: bucket, Key: 'ready', Body: 'ready'})));
    client.destroy();
}

/** Starts the `weed` on PATH on loopback, with one empty bucket. */
export async function startSeaweedFs() {
    const dataDirectory = await mkdtemp(join(tmpdir(), 'seaweedfs-'));
    const ports = await findFreePorts(PORT_OPTIONS.length);
    const settings = {
        endpoint: `http://${LOOPBACK_HOST}:${ports[0]}`,
        region: 'us-east-1',
        bucket: 'media',
        accessKeyId: 'jawab',
        secretAccessKey: randomUUID(),
    };
    const credentials = [{accessKey: settings.accessKeyId, secretKey: settings.secretAccessKey}];
    const identities = [{name: 'functions', credentials, actions: ['Admin', 'Read', 'Write']}];
    await writeFile(join(dataDirectory, 's3.json'), JSON.stringify({identities}));

    const options = [
        '-dir=.',
        `-ip=${LOOPBACK_HOST}`,
        `-ip.bind=${LOOPBACK_HOST}`,
        '-master.telemetry=false',
        '-master.volumeSizeLimitMB=64',
        '-volume.max=20',
        '-filer.localSocket=filer.sock',
        '-s3',
        '-s3.config=s3.json',
        '-s3.localSocket=s3.sock',
        '-s3.port.iceberg=0',
        ...PORT_OPTIONS.map((name, index) => `-${name}=${ports[index]}`),
    ];
    const child = spawn('weed', ['server', ...options], {cwd: dataDirectory, stdio: 'ignore'});
    await once(child, 'spawn');
    const exit = once(child, 'exit');

    async function stopServer() {
        child.kill('SIGKILL');
        await exit;
        await rm(dataDirectory, {recursive: true});
    }

    try {
        await createWritableBucket(settings);
    } catch (error) {
        await stopServer();
        throw error;
    }
    return {settings, stopServer};
}
