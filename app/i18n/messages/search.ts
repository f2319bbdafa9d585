import type {MessageCatalog} from '../message_catalog';

export const search = {} satisfies MessageCatalog;
