import {isDeepStrictEqual} from 'node:util';

import indexFile from '../../firestore.indexes.json';

const INDEX_ORDERS = {asc: 'ASCENDING', desc: 'DESCENDING'};

function getIndexMode(field) {
    return field.order ?? field.arrayConfig;
}

function hasSingleFieldIndex(file, collection, scope, field) {
    // An override of a map field applies to its subfields.
    const override = file.fieldOverrides.find(
        ({collectionGroup, fieldPath}) =>
            collectionGroup === collection && `${field.fieldPath}.`.startsWith(`${fieldPath}.`),
    );
    if (!override) {
        return scope === 'COLLECTION';
    }
    return override.indexes.some((index) => index.queryScope === scope && getIndexMode(index) === getIndexMode(field));
}

/** Firestore merges composite indexes that end in the same sort fields, if together they hold every filter. */
function hasCompositeIndexes(file, collection, scope, filterFields, sortFields) {
    const isFilterField = (field) => filterFields.some((filterField) => isDeepStrictEqual(filterField, field));
    const usablePrefixes = file.indexes
        .filter(({collectionGroup, queryScope}) => collectionGroup === collection && queryScope === scope)
        .filter(({fields}) => isDeepStrictEqual(fields.slice(fields.length - sortFields.length), sortFields))
        .map(({fields}) => fields.slice(0, fields.length - sortFields.length))
        .filter((prefix) => prefix.every(isFilterField));
    const coveredPaths = usablePrefixes.flat().map(({fieldPath}) => fieldPath);
    return usablePrefixes.length > 0 && filterFields.every(({fieldPath}) => coveredPaths.includes(fieldPath));
}

/**
 * Returns whether production Firestore can serve a query shape; the emulator serves every query.
 * `equalityFields` includes `in` filters. `order` is a list of `[field, 'asc' | 'desc']`; a range filter
 * without `orderBy` sorts its field ascending. Check each branch of an `or` as a shape of its own.
 */
export function isQueryIndexed(shape, file = indexFile) {
    const {collection, isCollectionGroup = false, equalityFields = [], arrayField = null, order = []} = shape;
    const scope = isCollectionGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
    const filterFields = [
        ...equalityFields.map((fieldPath) => ({fieldPath, order: 'ASCENDING'})),
        ...(arrayField === null ? [] : [{fieldPath: arrayField, arrayConfig: 'CONTAINS'}]),
    ];
    const sortFields = order.map(([fieldPath, direction]) => ({fieldPath, order: INDEX_ORDERS[direction]}));

    const fields = [...filterFields, ...sortFields];
    const needsCompositeIndex = sortFields.length > 0 && fields.length > 1;
    return (
        (!needsCompositeIndex && fields.every((field) => hasSingleFieldIndex(file, collection, scope, field))) ||
        (fields.length > 1 && hasCompositeIndexes(file, collection, scope, filterFields, sortFields))
    );
}
