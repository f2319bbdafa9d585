import type {MessageCatalog} from '../message_catalog';

export const team = {} satisfies MessageCatalog;
