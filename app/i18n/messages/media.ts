import type {MessageCatalog} from '../message_catalog';

export const media = {} satisfies MessageCatalog;
