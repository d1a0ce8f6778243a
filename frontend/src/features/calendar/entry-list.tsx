import type { ReactElement, ReactNode } from 'react';

import { GroupedList, type ListSection } from '@/components/grouped-list';
import { useRefresh } from '@/state/hooks/use-sync-status';

import type { CalendarEntry } from './calendar-entries';
import { EntryRow } from './entry-row';

type EntryListProps = {
  sections: readonly ListSection<CalendarEntry>[];
  header: ReactNode;
  footer: ReactNode;
  emptyState?: ReactElement;
};

export function EntryList(props: EntryListProps): ReactElement {
  const { refreshHome } = useRefresh();

  return (
    <GroupedList
      {...props}
      hasFab
      getItemKey={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={(entry) => <EntryRow entry={entry} />}
      onRefresh={refreshHome}
    />
  );
}
