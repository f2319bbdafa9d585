export const SCENES = {
    list: {
        login: 'supervisor',
        async run({capture, page, pressByRole, translate}) {
            await page.getByTestId('inbox.row').first().waitFor();
            await capture('inbox_mine');
        },
    },
};
