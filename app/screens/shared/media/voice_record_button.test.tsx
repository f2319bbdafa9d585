import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useKeepAwake} from 'expo-keep-awake';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {MAX_VOICE_NOTE_SECONDS} from '@domain/limits';
import {LOCALES} from '@i18n/locale';
import {pressBackKey, setPlatformToAndroid} from '@test/app/back_key';
import {waitForDeliveries} from '@test/app/composer_actions';
import {launchConversation} from '@test/app/conversation_actions';
import {pressButton, pressByRole} from '@test/app/user_actions';
import {getMessages, updateDocument} from '@test/factories/workspace';
import {waitUntil} from '@test/wait_until';

jest.mock('expo-keep-awake', () => ({useKeepAwake: jest.fn()}));

async function launchComposer() {
    const {workspace, conversation, device} = await launchConversation();
    return {workspace, conversation, media: device.services.media, phoneLine: device.phoneLine};
}

function getHoldHandlers() {
    return getByGestureTestId('media.record.hold').handlers;
}

async function holdRecordButton(media) {
    media.recorder.extraSeconds = 12;
    act(() => getHoldHandlers().onStart());
    await screen.findByText(/^0:1\d \/ 5:00$/);
}

describe('recording', () => {
    it('sends the voice note when the finger lifts', async () => {
        const {workspace, conversation, media} = await launchComposer();
        await holdRecordButton(media);

        act(() => getHoldHandlers().onEnd({translationY: 0}, true));

        await waitForDeliveries(workspace, 1);
        expect(await getMessages(workspace, conversation.id)).toMatchObject([{attachments: [{mime: 'audio/mp4'}]}]);
    });

    it('discards the voice note when the finger has slid up', async () => {
        const {media} = await launchComposer();
        await holdRecordButton(media);

        act(() => getHoldHandlers().onEnd({translationY: -100}, true));

        expect(media.recorder.recordings).toEqual([{state: 'discarded'}]);
    });

    it('records without holding for a screen reader', async () => {
        const {workspace, media} = await launchComposer();
        media.recorder.extraSeconds = 12;
        fireEvent(screen.getByRole('button', {name: 'Record a voice note'}), 'accessibilityTap');

        await pressButton('Send voice note');

        expect(await waitForDeliveries(workspace, 1)).toMatchObject([{attachment: {type: 'audio'}}]);
    });

    it('closes the keyboard for a hands-free recording', async () => {
        await launchComposer();
        const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

        fireEvent(screen.getByRole('button', {name: 'Record a voice note'}), 'accessibilityTap');

        await screen.findByRole('button', {name: 'Send voice note'});
        expect(dismissKeyboard).toHaveBeenCalled();
    });

    it('keeps the screen awake', async () => {
        useKeepAwake.mockClear();
        const {media} = await launchComposer();
        expect(useKeepAwake).not.toHaveBeenCalled();

        await holdRecordButton(media);

        expect(useKeepAwake).toHaveBeenCalled();
    });

    it('announces that the recording has reached its limit', async () => {
        const {media} = await launchComposer();
        await holdRecordButton(media);

        media.recorder.extraSeconds = MAX_VOICE_NOTE_SECONDS;

        await waitUntil(() =>
            expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
                LOCALES.en.translate('media.recordingFull'),
            ),
        );
    });

    it("discards the voice note on Android's back key, and keeps the conversation open", async () => {
        const {media} = await launchComposer();
        setPlatformToAndroid();
        await holdRecordButton(media);

        pressBackKey();

        await waitFor(() => expect(media.recorder.recordings).toEqual([{state: 'discarded'}]));
        expect(screen.getByTestId('composer')).toBeOnTheScreen();
    });

    it('discards the voice note when a call comes in', async () => {
        const {workspace, media, phoneLine} = await launchComposer();
        await updateDocument(workspace, 'agents', workspace.agent.id, {extension: '201'});
        await waitUntil(() => expect(phoneLine.status.lineState).toBe('connecting'));
        phoneLine.connectLine();
        await holdRecordButton(media);

        phoneLine.receiveCall('0500000001');

        await waitFor(() => expect(media.recorder.recordings).toEqual([{state: 'discarded'}]));
    });

    it('withdraws the offer to record hands-free when the mode changes', async () => {
        await launchComposer();
        act(() => getByGestureTestId('media.record.tap').handlers.onStart());
        await screen.findByText('Record hands-free');

        await pressByRole('radio', 'Note');

        await waitFor(() => expect(screen.queryByText('Record hands-free')).not.toBeOnTheScreen());
    });

    it('discards a recording that began as a note when the mode changes to Reply', async () => {
        const {media} = await launchComposer();
        await pressByRole('radio', 'Note');
        const replyOption = screen.getByRole('radio', {name: 'Reply'});
        await holdRecordButton(media);

        fireEvent.press(replyOption);

        await waitFor(() => expect(media.recorder.recordings).toEqual([{state: 'discarded'}]));
    });

    it('explains a denied microphone', async () => {
        const {media} = await launchComposer();
        media.recorder.permission = false;

        act(() => getHoldHandlers().onStart());

        expect(await screen.findByText('Allow microphone access')).toBeOnTheScreen();
    });
});
