import {buildMessagePreview} from '@domain/message';
import {MAX_INBOX_ROW_COUNT} from '@queries/inbox/inbox_paging';

import {signInAs} from '../../browser/sign_in_as';
import {buildMessage} from '../../factories/documents';
import {createConversations, createDocument, createWorkspace} from '../../factories/workspace';
import {waitUntil} from '../../wait_until';
import {denyListeners, stallListeners, suspendLongTimers} from '../scene_actions';

const CUSTOMER_NAMES = ['Noura Al-Salem', 'أحمد القحطاني', 'Daniel Moreau', 'مريم الحربي', 'Priya Nair'];
const CITY_NAMES = [
    'Riyadh',
    'Jeddah',
    'Dammam',
    'Makkah',
    'Madinah',
    'Abha',
    'تبوك',
    'حائل',
    'Jazan',
    'Najran',
    'Taif',
];

function findRow(page, name = '') {
    return page.getByTestId('inbox.row').filter({hasText: name}).first();
}

/** Drags a row by `distance` along the reading direction. */
async function swipeRow({page, language}, name, distance) {
    const {x, y, width, height} = await findRow(page, name).boundingBox();
    const offset = language === 'ar' ? -distance : distance;
    const startX = x + width / 2 - offset / 2;
    await page.mouse.move(startX, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(startX + offset, y + height / 2, {steps: 5});
    await page.mouse.up();
}

/** For scenes that change conversations, or need ones that the seed lacks. */
async function signInToOwnWorkspace(preview, buildOverridesList) {
    const workspace = await createWorkspace();
    const {supervisor} = workspace;
    const overridesList = buildOverridesList(workspace).map((overrides, index) => ({
        contact_name: CUSTOMER_NAMES[index % CUSTOMER_NAMES.length],
        assignee_agent_id: supervisor.id,
        last_message: buildMessagePreview(buildMessage({body: 'When will my order arrive?'})),
        last_message_at: Date.now() - index * 600_000,
        ...overrides,
    }));
    await createConversations(workspace, overridesList);
    await signInAs(preview, workspace, supervisor);
}

export const SCENES = {
    list: {
        async run({capture, page, pressByRole, setOffline, translate}) {
            await findRow(page).waitFor();
            await capture('inbox_mine');
            await pressByRole('radio', translate('inbox.unassigned'));
            await findRow(page, 'Tom Becker').waitFor();
            await capture('inbox_unassigned');
            await setOffline(true);
            await capture('inbox_offline');
        },
    },
    filters: {
        async run({capture, findText, page, pressButton, pressByRole, translate}) {
            await findRow(page).waitFor();
            await pressByRole('radio', translate('inbox.all'));
            await pressButton(translate('inbox.filter'));
            await pressByRole('checkbox', translate('status.open'));
            await pressByRole('checkbox', translate('status.snoozed'));
            await pressByRole('checkbox', translate('status.pending'));
            await findText('Rania Aboud').waitFor();
            await capture('inbox_filter');
            await pressButton(translate('inbox.assignee'));
            await findText('Warehouse').waitFor();
            await capture('inbox_filter_assignee');
            await pressByRole('radio', translate('inbox.anyAssignee'));
            await pressButton(translate('inbox.showConversations'));
            await capture('inbox_filtered');
            await page.getByRole('button', {name: translate('inbox.filter'), exact: true}).click();
            await pressByRole('switch', translate('inbox.mentionsMe'));
            await pressButton(translate('inbox.label'));
            await pressByRole('checkbox', 'VIP');
            await findText(translate('inbox.emptyTitle')).waitFor();
            await capture('inbox_filter_label');
            await pressButton(translate('common.done'));
            await capture('inbox_no_match');
            await pressButton(translate('inbox.sort'));
            await capture('inbox_sort');
        },
    },
    searchableFilters: {
        login: null,
        async run(preview) {
            const {capture, findText, pressButton, pressByRole, translate} = preview;
            const workspace = await createWorkspace();
            for (const name of CITY_NAMES) {
                await createDocument(workspace, 'labels', {title: name, color: workspace.label.color});
                await createDocument(workspace, 'teams', {name, member_ids: [], auto_assign: false});
            }
            await signInAs(preview, workspace, workspace.supervisor);
            await pressByRole('radio', translate('inbox.all'));
            await pressButton(translate('inbox.filter'));
            await pressButton(translate('inbox.assignee'));
            await findText('Abha').waitFor();
            await capture('inbox_filter_assignee_search');
            await pressButton(translate('common.back'));
            await pressButton(translate('inbox.label'));
            await pressByRole('checkbox', 'Dammam');
            await capture('inbox_filter_label_search');
        },
    },
    swipe: {
        login: null,
        async run(preview) {
            const {capture, findField, page, pressButton, pressByRole, translate} = preview;
            await signInToOwnWorkspace(preview, ({label, team}) => [
                {},
                {
                    contact_name: 'Abdulrahman bin Abdulaziz Al-Muhaidib Trading Company',
                    priority: 'urgent',
                    unread_count: 120,
                    waiting_since: Date.now() - 3 * 3_600_000,
                    has_failed_reply: true,
                    label_ids: [label.id],
                },
                {},
                {},
                {assignee_agent_id: null, assignee_team_id: team.id},
            ]);
            await findRow(page, 'Daniel Moreau').click();
            await findField(translate('composer.inputLabel')).fill('The oak one is back on Tuesday');
            await pressButton(translate('common.back'));
            await swipeRow(preview, 'Noura', -130);
            await capture('inbox_swipe_end');
            await pressByRole('radio', translate('inbox.all'));
            await swipeRow(preview, 'Priya', 80);
            await capture('inbox_swipe_start');
            await suspendLongTimers(page);
            await swipeRow(preview, 'Noura', -320);
            await capture('inbox_resolved');
        },
    },
    limit: {
        login: null,
        async run(preview) {
            const {capture, page, translate} = preview;
            await signInToOwnWorkspace(preview, () => Array.from({length: MAX_INBOX_ROW_COUNT + 1}, () => ({})));
            const notice = page.getByText(translate('inbox.limitReached', {limit: MAX_INBOX_ROW_COUNT}));
            const scrollToEnd = () => page.getByTestId('inbox.list').evaluate((list) => list.scrollBy(0, 1e6));
            await waitUntil(async () => {
                await scrollToEnd();
                await notice.waitFor({timeout: 500});
            }, 120_000);
            await scrollToEnd();
            await capture('inbox_limit');
        },
    },
    empty: {
        login: 'emptyWorkspace',
        async run({capture, findText, page, pressButton, pressByRole, setOffline, translate}) {
            await findText(translate('inbox.emptyTitle')).waitFor();
            await capture('inbox_empty');
            await stallListeners(page);
            await pressButton(translate('inbox.sort'));
            await pressByRole('radio', translate('inbox.waiting'));
            await capture('inbox_loading');
            await setOffline(true);
            await capture('inbox_offline_empty');
        },
    },
    restricted: {
        login: 'restricted',
        run: ({capture}) => capture('inbox_restricted'),
    },
    denied: {
        login: null,
        async run({capture, findText, logins, page, signIn, translate}) {
            await denyListeners(page, 'conversations');
            await signIn(logins.supervisor);
            await findText(translate('common.loadFailed')).waitFor();
            await capture('inbox_denied');
        },
    },
    crash: {
        login: null,
        expectedError: /flatMap/,
        async run(preview) {
            await signInToOwnWorkspace(preview, () => [{label_ids: 0}]);
            await preview.findText(preview.translate('common.crashTitle')).waitFor();
            await preview.capture('inbox_crash');
        },
    },
};
