import type {MessageCatalog} from '../message_catalog';

export const settings = {} satisfies MessageCatalog;
