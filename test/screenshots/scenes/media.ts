import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {STAND_IN_URL} from '@dev/addresses';
import {ROOT_DIRECTORY} from '@dev/backend/paths';
import {setMediaBehavior} from '@dev/stand_in/client';
import {readSample} from '@dev/stand_in/samples';

import {signInAs} from '../../browser/sign_in_as';
import {createAttachmentThread} from '../../factories/attachment_thread';

const MEDIA_URLS = `${STAND_IN_URL}/media/**`;
const VIDEO = {type: 'video', mime: 'video/mp4', file_name: null, duration_s: 6, width: 480, height: 360};
const CANCEL_DRAG_DISTANCE = 120;

async function readVideo() {
    return {metadata: VIDEO, bytes: await readFile(path.join(ROOT_DIRECTORY, 'dev/app/media/samples/showroom.mp4'))};
}

async function readSampleWith(name, overrides) {
    const {bytes, metadata} = await readSample(name);
    return {bytes, metadata: {...metadata, ...overrides}};
}

/** These scenes add messages, so each has a workspace of its own. */
async function openThread(preview, files) {
    const {workspace, conversation} = await createAttachmentThread(await Promise.all(files));
    await signInAs(preview, workspace, workspace.agent);
    await preview.findText(conversation.contact_name).click();
    await preview.page.getByTestId('thread.list').waitFor();
    return workspace;
}

async function attachFrom({page, pressButton, translate}, source) {
    await pressButton(translate('media.attach'));
    await page
        .getByRole('button', {name: translate(`media.${source}`), exact: true})
        .last()
        .click();
}

async function holdRecordButton({findField, page, translate}) {
    await findField(translate('media.record')).hover();
    await page.mouse.down();
}

async function slideUp({findField, page, translate}) {
    const {x, y} = await findField(translate('media.record')).boundingBox();
    await page.mouse.move(x, y - CANCEL_DRAG_DISTANCE, {steps: 4});
}

export const SCENES = {
    received: {
        login: null,
        async run(preview) {
            const {capture, page, pressButton, translate} = preview;
            const files = [readSample('cracked_lamp'), readVideo(), readSample('voice_note'), readSample('quote')];
            await openThread(preview, files);
            await pressButton(translate('media.play'));
            await page.getByRole('slider').last().click();
            await pressButton(translate('media.speed', {speed: '1×'}));
            await pressButton(translate('media.pause'));
            await capture('media_received');

            await pressButton(translate('contentType.image'));
            await capture('media_viewer_photo');
            await page.mouse.dblclick(215, 430, {delay: 40});
            await capture('media_viewer_zoomed');
            await pressButton(translate('common.close'));
            await pressButton(translate('contentType.video'));
            await capture('media_viewer_video');
        },
    },
    unavailable: {
        login: null,
        async run(preview) {
            await openThread(preview, [
                readSampleWith('cracked_lamp', {state: 'pending'}),
                readSampleWith('green_sofa', {state: 'failed'}),
                readSampleWith('voice_note', {state: 'pending'}),
                readSampleWith('quote', {state: 'failed', file_name: 'عرض سعر لتأثيث المكتب الجديد في حي النرجس.pdf'}),
            ]);
            await preview.findText(preview.translate('media.receiving')).waitFor();
            await preview.capture('media_pending_and_unavailable');
        },
    },
    broken: {
        expectedError: /^(AbortError|NotSupportedError)/,
        login: null,
        async run(preview) {
            const {capture, findText, page, pressButton, translate} = preview;
            const stalledRoutes = [];
            await page.route(MEDIA_URLS, (route) => void stalledRoutes.push(route));
            await openThread(preview, [readSample('cracked_lamp'), readVideo(), readSample('voice_note')]);
            await pressButton(translate('media.play'));
            await capture('media_loading');
            await pressButton(translate('contentType.video'));
            await capture('media_viewer_loading');

            const sendInvalidContent = (route) => route.fulfill({body: 'invalid'});
            await page.route(MEDIA_URLS, sendInvalidContent);
            await Promise.all(stalledRoutes.map(sendInvalidContent));
            await findText(translate('common.loadFailed')).waitFor();
            await capture('media_viewer_failed');
            await pressButton(translate('common.close'));
            await pressButton(translate('media.play'));
            await page.getByRole('alert').getByText(translate('media.loadFailed')).waitFor();
            await capture('media_broken');
        },
    },
    attach: {
        expectedError: /status of 503/,
        login: null,
        async run(preview) {
            const {capture, findText, pressButton, translate} = preview;
            const {workspaceId} = await openThread(preview, [readSample('cracked_lamp')]);
            await pressButton(translate('media.attach'));
            await capture('media_attach_sheet');
            await pressButton(translate('media.documents'));
            await attachFrom(preview, 'camera_video');
            await attachFrom(preview, 'camera_photo');
            await capture('media_draft_previews');

            await setMediaBehavior(workspaceId, {delay_ms: 15_000, is_failing: true});
            await pressButton(translate('composer.send'));
            await capture('media_uploading_file');
            await findText(translate('errors.upload_failed')).waitFor();
            await capture('media_uploading_video');
        },
    },
    refused: {
        login: null,
        async run(preview) {
            await openThread(preview, [readSample('cracked_lamp')]);
            for (let pickCount = 0; pickCount < 4; pickCount += 1) {
                await attachFrom(preview, 'library');
            }
            await preview.capture('media_refused_files');
        },
    },
    record: {
        login: null,
        async run(preview) {
            const {capture, findField, findText, page, pressButton, translate} = preview;
            await openThread(preview, [readSample('cracked_lamp'), readSample('voice_note')]);
            await holdRecordButton(preview);
            await findText('0:02 / 5:00').waitFor();
            await capture('media_recording');
            await slideUp(preview);
            await capture('media_recording_cancel');
            await page.mouse.up();

            await findField(translate('media.record')).click();
            await capture('media_record_hint');
            await pressButton(translate('media.recordHandsFree'));
            await capture('media_recording_hands_free');
            await pressButton(translate('media.sendRecording'));
            await capture('media_voice_note_sent');
        },
    },
    denied: {
        login: null,
        query: 'denied=camera,microphone',
        async run(preview) {
            const {capture, findText, page, pressButton, translate} = preview;
            await openThread(preview, [readSample('cracked_lamp')]);
            await attachFrom(preview, 'camera_photo');
            await capture('media_camera_denied');
            await pressButton(translate('common.cancel'));
            await holdRecordButton(preview);
            await findText(translate('media.microphoneDeniedTitle')).waitFor();
            await page.mouse.up();
            await capture('media_microphone_denied');
        },
    },
};
