import type {MessageCatalog} from '../message_catalog';

export const thread = {} satisfies MessageCatalog;
