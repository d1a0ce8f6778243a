import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { MissingRow } from '@/household/missing-row';

/** Replaces a screen whose row is unknown, and shows the load state before the first sync. */
export function MissingScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title} leading="back">
      <MissingRow />
    </Screen>
  );
}
