import type { ReactNode } from 'react';

export type ChoreScope = 'mine' | 'all';

export type ChoreListProps = {
  /** The notices and filters above the rows. */
  header: ReactNode;
  scope: ChoreScope;
};
