import {buildHistoryRows} from './history_rows';

it('starts a new day heading at local midnight', () => {
    const times = [new Date(2024, 4, 2, 18), new Date(2024, 4, 2, 0, 0), new Date(2024, 4, 1, 23, 59)];

    const rows = buildHistoryRows(times.map((time, index) => ({id: `call-${index}`, started_at: time.getTime()})));

    expect(rows.map(({type}) => type)).toEqual(['day', 'call', 'call', 'day', 'call']);
});
