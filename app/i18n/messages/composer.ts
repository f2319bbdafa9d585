import type {MessageCatalog} from '../message_catalog';

export const composer = {} satisfies MessageCatalog;
