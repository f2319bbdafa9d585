import type {MessageCatalog} from '../message_catalog';

export const notifications = {} satisfies MessageCatalog;
