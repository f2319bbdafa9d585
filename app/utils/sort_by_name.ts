import {getSortName} from '@domain/search_text';

/** Returns a copy in the order of the Customers list, which ignores case, diacritics and Arabic letter variants. */
export function sortByName<Item>(items: readonly Item[], getName: (item: Item) => string): Item[] {
    return items
        .map((item) => ({item, sortName: getSortName(getName(item))}))
        .sort((first, second) => Number(first.sortName > second.sortName) - Number(first.sortName < second.sortName))
        .map(({item}) => item);
}
