const SEARCH_REQUESTS = /searchConversations/;

async function openSearch({findField, pressButton, translate}) {
    await pressButton(translate('inbox.search'));
    return findField(translate('inbox.search'));
}

export const SCENES = {
    results: {
        async run(preview) {
            const {capture, findText, language, page, translate} = preview;
            const searchField = await openSearch(preview);
            await capture('search_hint');
            await searchField.fill(language === 'ar' ? 'احمد' : 'noura');
            await page.getByTestId('search.match').first().waitFor();
            await capture('search_customers');
            await searchField.fill('order');
            await findText(translate('thread.private')).waitFor();
            await searchField.blur();
            await capture('search_messages');
            await searchField.fill('trampoline');
            await findText(translate('search.noResultsBody')).waitFor();
            await capture('search_no_results');
        },
    },
    failures: {
        expectedError: /ERR_FAILED/,
        async run(preview) {
            const {capture, findText, page, setOffline, translate} = preview;
            const searchField = await openSearch(preview);
            await page.route(SEARCH_REQUESTS, () => undefined);
            await searchField.fill('lamp');
            await capture('search_loading');
            await page.route(SEARCH_REQUESTS, (route) => route.abort());
            await searchField.fill('sofa');
            await findText(translate('common.loadFailed')).waitFor();
            await capture('search_failed');
            await setOffline(true);
            await findText(translate('search.offlineBody')).waitFor();
            await capture('search_offline');
        },
    },
};
