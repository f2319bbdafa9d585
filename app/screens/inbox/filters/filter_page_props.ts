import type {InboxFilters, InboxView} from '@queries/inbox/inbox_view';

export type FilterPageProps = {view: InboxView; onChangeFilters: (changes: Partial<InboxFilters>) => void};
