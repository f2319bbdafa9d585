import {render, screen} from '@testing-library/react-native';

import {LOCALES} from '@i18n/locale';
import {LocaleContext} from '@i18n/locale_context';
import {MAX_INBOX_ROW_COUNT} from '@queries/inbox/inbox_paging';

import {ListFooter} from './list_footer';

it('says so when the list has reached its maximum length', () => {
    render(
        <LocaleContext value={LOCALES.en}>
            <ListFooter list={{hasMore: true, loadedLimit: MAX_INBOX_ROW_COUNT, isOffline: false}} />
        </LocaleContext>,
    );

    expect(screen.getByText(/^The list stops at the first 2000 conversations/)).toBeOnTheScreen();
});
