export const SCENES = {
    form: {
        login: null,
        expectedError: /status of 400/,
        async run({capture, findField, findText, logins, pressButton, submitSignIn, translate}) {
            await capture('sign_in_empty');
            await pressButton(translate('signIn.submit'));
            await capture('sign_in_invalid');
            await submitSignIn({...logins.supervisor, password: 'not-the-password'});
            await findText(translate('errors.wrong_credentials')).waitFor();
            await findField(translate('signIn.password')).focus();
            await capture('sign_in_wrong_password');
        },
    },
};
