import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {getMediaUrl, setMediaBehavior} from '@dev/stand_in/client';
import {MAX_ATTACHMENT_BYTES} from '@domain/limits';
import {pressBackKey, setPlatformToAndroid} from '@test/app/back_key';
import {waitForDeliveries} from '@test/app/composer_actions';
import {launchConversation} from '@test/app/conversation_actions';
import {pressButton} from '@test/app/user_actions';
import {storeCustomerFile} from '@test/factories/attachment_thread';
import {buildLocalFile} from '@test/factories/local_file';
import {createWorkspace, getMessages} from '@test/factories/workspace';

const PDF = {type: 'file', mime: 'application/pdf', file_name: 'فاتورة.pdf'};

async function launchWithFiles(files = [], messageOverrides = {}) {
    const workspace = await createWorkspace();
    const messages = await Promise.all(
        files.map(async (file) => ({...(await storeCustomerFile(workspace, file)), ...messageOverrides})),
    );
    const {conversation, device} = await launchConversation({workspace, messages});
    return {workspace, conversation, media: device.services.media};
}

async function pickFrom(media, sourceLabel, result) {
    media.pickResults.push(result);
    await pressButton('Attach');
    await pressButton(sourceLabel);
}

describe('attaching', () => {
    it('sends all of four picked photos, in order', async () => {
        const {workspace, conversation, media} = await launchWithFiles();
        const files = ['a', 'b', 'c', 'd'].map((name) => buildLocalFile({file_name: `${name}.jpg`}));
        await pickFrom(media, 'Library', {outcome: 'picked', files});
        await screen.findByRole('button', {name: 'Remove d.jpg'});

        await pressButton('Send');

        await waitForDeliveries(workspace, 4);
        const messages = await getMessages(workspace, conversation.id);
        expect(messages.flatMap((message) => message.attachment_ids)).toEqual(files.map(({id}) => id));
    });

    it('names the reason for each refused file and attaches the rest', async () => {
        const {media} = await launchWithFiles();
        const files = [
            buildLocalFile({...PDF, size_bytes: MAX_ATTACHMENT_BYTES + 1, uri: ''}),
            buildLocalFile({...PDF, size_bytes: 0}),
            buildLocalFile({...PDF, mime: 'application/zip'}),
            buildLocalFile({...PDF, file_name: 'Quote.pdf'}),
        ];

        await pickFrom(media, 'Files', {outcome: 'picked', files});

        expect(await screen.findByText('This file is over the 25 MB limit. Choose a smaller one.')).toBeOnTheScreen();
        expect(screen.getByText('This file is empty. Choose another.')).toBeOnTheScreen();
        expect(
            screen.getByText("This channel doesn't accept this type of file. Try another format."),
        ).toBeOnTheScreen();
        expect(screen.getAllByLabelText(/^Remove /, {includeHiddenElements: true})).toHaveLength(1);
    });

    it('deletes the saved file of a removed preview', async () => {
        const {media} = await launchWithFiles();
        const deleteFile = jest.spyOn(media.queuedFiles, 'deleteFile');
        const file = buildLocalFile();
        await pickFrom(media, 'Library', {outcome: 'picked', files: [file]});

        await pressButton('Remove lamp.jpg');

        await waitFor(() => expect(screen.queryByRole('button', {name: 'lamp.jpg'})).not.toBeOnTheScreen());
        expect(deleteFile).toHaveBeenCalledWith(expect.any(String), file.id);
    });

    it('shows no upload progress on a message whose upload has failed', async () => {
        const {workspace, media} = await launchWithFiles();
        await setMediaBehavior(workspace.workspaceId, {delay_ms: 1000, is_failing: true});
        await pickFrom(media, 'Files', {outcome: 'picked', files: [buildLocalFile(PDF)]});
        await pressButton('Send');
        await screen.findByText(/^Uploading \d+%$/);

        await screen.findByText('Upload failed');

        expect(screen.queryByText(/^Uploading/)).not.toBeOnTheScreen();
    });

    it('goes on uploading after the user has left the conversation', async () => {
        const {workspace, media} = await launchWithFiles();
        await setMediaBehavior(workspace.workspaceId, {delay_ms: 1000});
        await pickFrom(media, 'Files', {outcome: 'picked', files: [buildLocalFile(PDF)]});
        await pressButton('Send');
        await screen.findByText(/^Uploading \d+%$/);

        await pressButton('Back');

        expect(await waitForDeliveries(workspace, 1)).toMatchObject([{attachment: {file_name: PDF.file_name}}]);
    });

    it('links to the system settings when the camera is denied', async () => {
        const {media} = await launchWithFiles();
        const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
        await pickFrom(media, 'Camera', {outcome: 'permission_denied'});

        await pressButton('Open settings');

        expect(openSettings).toHaveBeenCalled();
    });
});

describe('a received attachment', () => {
    it('is offered to other apps when it is a file', async () => {
        const {workspace, conversation, media} = await launchWithFiles([{metadata: PDF}]);
        const [{attachments}] = await getMessages(workspace, conversation.id);

        fireEvent.press(await screen.findByText(PDF.file_name));

        const expectedFile = {attachment: attachments[0], uri: getMediaUrl(attachments[0].storage_key)};
        await waitFor(() => expect(media.sharedFiles).toEqual([expectedFile]));
    });

    it('opens in the viewer when it is a photo', async () => {
        await launchWithFiles([{metadata: {file_name: 'lamp.jpg'}}]);

        await pressButton('Photo');

        expect(await screen.findByRole('heading', {name: 'lamp.jpg'})).toBeOnTheScreen();
    });

    it("returns from the viewer to the thread on Android's back key", async () => {
        await launchWithFiles([{metadata: {file_name: 'lamp.jpg'}}]);
        setPlatformToAndroid();
        await pressButton('Photo');
        await screen.findByRole('heading', {name: 'lamp.jpg'});

        pressBackKey();

        expect(await screen.findByRole('button', {name: 'Photo'})).toBeOnTheScreen();
        expect(screen.getByTestId('thread.list')).toBeOnTheScreen();
        expect(screen.queryByRole('heading', {name: 'lamp.jpg'})).toBeNull();
    });

    it('loads again on Retry after it has failed in the viewer', async () => {
        await launchWithFiles([{metadata: {type: 'video', mime: 'video/mp4', duration_s: 6}}]);
        await pressButton('Video · 0:06');
        fireEvent(await screen.findByTestId('fake_video_player'), 'error');
        await screen.findByText("Couldn't load this");

        await pressButton('Retry');

        expect(await screen.findByTestId('fake_video_player')).toBeOnTheScreen();
        expect(screen.queryByText("Couldn't load this")).toBeNull();
    });

    it('is drawn at the size of a sticker when it is one', async () => {
        await launchWithFiles([{metadata: {mime: 'image/webp'}}], {content: {type: 'sticker'}});

        expect(await screen.findByRole('button', {name: 'Sticker'})).toHaveStyle({height: 128});
    });

    it('says so when the server could not receive it', async () => {
        await launchWithFiles([{metadata: {state: 'failed'}}]);

        expect(await screen.findByText("Couldn't be received")).toBeOnTheScreen();
    });

    it('stops playing when the user leaves the conversation', async () => {
        const {media} = await launchWithFiles([{metadata: {type: 'audio', mime: 'audio/wav', duration_s: 24}}]);
        await pressButton('Play voice note');
        await waitFor(() => expect(media.audioPlayers).toHaveLength(1));

        await pressButton('Back');

        await waitFor(() => expect(media.audioPlayers[0].isReleased).toBe(true));
    });
});
