import type {MessageCatalog} from '../message_catalog';

export const customers = {} satisfies MessageCatalog;
