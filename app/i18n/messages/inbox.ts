import type {MessageCatalog} from '../message_catalog';

export const inbox = {} satisfies MessageCatalog;
