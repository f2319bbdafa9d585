import {buildAgent} from '@test/factories/documents';
import {buildInboxView} from '@test/factories/inbox_views';

import {sanitizeView} from './inbox_view';

const LOADING_LISTS = {labels: undefined, teams: undefined, agents: undefined};
const STORED_VIEW = buildInboxView({
    segment: 'all',
    labelIds: ['returns', 'vip'],
    teamId: 'sales',
    colleagueId: 'omar',
});

describe('sanitizeView', () => {
    const supervisor = buildAgent({role: 'supervisor'});

    it('moves a former supervisor from All to Mine', () => {
        expect(sanitizeView(STORED_VIEW, buildAgent({role: 'agent'}), LOADING_LISTS).segment).toBe('mine');
    });

    it('drops a deleted label, team and colleague', () => {
        const {filters} = sanitizeView(STORED_VIEW, supervisor, {labels: [{id: 'vip'}], teams: [], agents: []});

        expect(filters).toMatchObject({labelIds: ['vip'], teamId: null, colleagueId: null});
    });

    it('keeps every filter while the lists are loading', () => {
        expect(sanitizeView(STORED_VIEW, supervisor, LOADING_LISTS)).toEqual(STORED_VIEW);
    });
});
