async function openSettings({pressButton, translate, findText}) {
    await pressButton(translate('common.settings'));
    await findText(translate('notifications.title')).waitFor();
}

async function openLoadedSettings(preview) {
    await openSettings(preview);
    await preview.page.getByRole('switch', {name: preview.translate('notifications.mentions')}).waitFor();
}

export const SCENES = {
    overview: {
        async run(preview) {
            const {capture, page, pressButton, setOffline, translate} = preview;
            const closeSheet = () => page.mouse.click(200, 120);
            await openLoadedSettings(preview);
            await capture('settings');
            await pressButton(translate('settings.language'));
            await capture('settings_language');
            await closeSheet();
            await pressButton(translate('settings.appearance'));
            await capture('settings_appearance');
            await closeSheet();
            await setOffline(true);
            await capture('settings_offline');
        },
    },
    permission: {
        async run(preview) {
            await preview.page.evaluate('standIns.push.denyPermission()');
            await openLoadedSettings(preview);
            await preview.findText(preview.translate('notifications.permissionDenied')).waitFor();
            await preview.capture('settings_permission_denied');
        },
    },
    unloaded: {
        async run(preview) {
            await preview.setOffline(true);
            await openSettings(preview);
            await preview.capture('settings_offline_unloaded');
            await preview.pressButton(preview.translate('settings.signOut'));
            await preview.capture('settings_sign_out');
        },
    },
    unsent: {
        async run(preview) {
            const {capture, findField, findText, openTab, pressButton, setOffline, translate} = preview;
            await openTab('team');
            await findText('Huda Zayed').waitFor();
            await setOffline(true);
            await pressButton('Huda Zayed');
            await findField(translate('composer.inputLabel')).fill('Back in ten minutes');
            await pressButton(translate('composer.send'));
            await pressButton(translate('common.back'));
            await openSettings(preview);
            await pressButton(translate('settings.signOut'));
            await capture('settings_sign_out_unsent');
        },
    },
    restricted: {
        login: 'restricted',
        async run(preview) {
            await openSettings(preview);
            await preview.capture('settings_restricted');
        },
    },
    registrationFailed: {
        login: null,
        async run(preview) {
            await preview.page.evaluate(
                "void (standIns.push.gateway.register = () => Promise.reject(new Error('no token')))",
            );
            await preview.signIn(preview.logins.supervisor);
            await openLoadedSettings(preview);
            await preview.findText(preview.translate('notifications.registrationFailed')).waitFor();
            await preview.capture('settings_registration_failed');
        },
    },
};
