import {DEFAULT_FILTERS} from '@queries/inbox/inbox_view';

export function buildInboxView({segment = 'mine', sort = 'latest', ...filters} = {}) {
    return {segment, sort, filters: {...DEFAULT_FILTERS, ...filters}};
}

/** Returns one object for each way to choose a value for every key. */
export function listCombinations(valuesByKey) {
    return Object.entries(valuesByKey).reduce(
        (combinations, [key, values]) =>
            combinations.flatMap((combination) => values.map((value) => ({...combination, [key]: value}))),
        [{}],
    );
}
