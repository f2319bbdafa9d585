import {isQueryIndexed} from './index_coverage';

const INDEX_FILE = {
    indexes: ['status', 'channel'].map((fieldPath) => ({
        collectionGroup: 'items',
        queryScope: 'COLLECTION',
        fields: [
            {fieldPath, order: 'ASCENDING'},
            {fieldPath: 'time', order: 'DESCENDING'},
        ],
    })),
    fieldOverrides: [
        {collectionGroup: 'items', fieldPath: 'preview', indexes: []},
        {collectionGroup: 'items', fieldPath: 'due', indexes: [{queryScope: 'COLLECTION_GROUP', order: 'ASCENDING'}]},
    ],
};

const NEWEST_FIRST = [['time', 'desc']];

it.each([
    ['equality filters alone', true, {equalityFields: ['owner', 'size'], arrayField: 'tags'}],
    ['one sort field alone', true, {order: NEWEST_FIRST}],
    ['a declared composite index', true, {equalityFields: ['status'], order: NEWEST_FIRST}],
    ['two indexes that can be merged', true, {equalityFields: ['status', 'channel'], order: NEWEST_FIRST}],
    ['a collection group with an override', true, {isCollectionGroup: true, order: [['due', 'asc']]}],
    ['the opposite direction', false, {equalityFields: ['status'], order: [['time', 'asc']]}],
    ['a filter that no index holds', false, {equalityFields: ['status', 'owner'], order: NEWEST_FIRST}],
    ['an array filter on an ordered field', false, {arrayField: 'status', order: NEWEST_FIRST}],
    ['a subfield of an exempted map', false, {equalityFields: ['preview.text']}],
    ['a collection group without an override', false, {isCollectionGroup: true, equalityFields: ['status']}],
])('for %s returns %s', (description, expected, shape) => {
    expect(isQueryIndexed({collection: 'items', ...shape}, INDEX_FILE)).toBe(expected);
});
