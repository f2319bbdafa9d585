import type {MessageCatalog} from '../message_catalog';

export const conversation = {} satisfies MessageCatalog;
