import {
  Fragment,
  type ReactElement,
  useState,
  useSyncExternalStore,
} from 'react';

import { Button } from '@/components/button';
import { ChipSelect } from '@/components/chip';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { SectionHeader } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Touchable } from '@/components/touchable';
import { createStylesHook } from '@/theme/create-styles-hook';
import { useTheme } from '@/theme/use-theme';

import { approvePendingPurchases, type DevState } from '../dev-state';
import type { DevStore } from '../dev-store';

const SETTINGS = [
  {
    key: 'purchaseOutcome',
    label: 'Next purchase',
    values: ['purchased', 'refused', 'cancelled', 'pending'],
  },
  {
    key: 'storeStatus',
    label: 'Store',
    values: ['available', 'unavailable', 'failing'],
  },
  {
    key: 'storeDelayMs',
    label: 'Store delay in milliseconds',
    values: [0, 2000, 20_000],
  },
  {
    key: 'notificationPermission',
    label: 'Push permission',
    values: ['undetermined', 'granted', 'denied'],
  },
] as const;

function PanelContent({
  store,
  onClose,
}: {
  store: DevStore;
  onClose: () => void;
}): ReactElement {
  const state = useSyncExternalStore(store.subscribe, store.getState);

  function applyAndClose(changes: Partial<DevState>): void {
    onClose();
    store.updateState(changes);
  }

  return (
    <>
      {SETTINGS.map(({ key, label, values }) => (
        <Fragment key={key}>
          <SectionHeader title={label} />
          <ChipSelect<string | number>
            label={label}
            options={values.map((value) => ({ value, label: String(value) }))}
            value={state[key]}
            onChange={(value) => store.updateState({ [key]: value })}
          />
        </Fragment>
      ))}
      {state.purchases.some(({ status }) => status === 'pending') && (
        <Button
          label="Approve pending purchases"
          onPress={() => applyAndClose(approvePendingPurchases(state))}
        />
      )}
      {state.receivedPushes.length > 0 && (
        <>
          <SectionHeader title="Received pushes" />
          <RowGroup>
            {state.receivedPushes.map(({ title, body, data }) => (
              <ListRow
                key={data.announcementId}
                title={title}
                subtitle={body}
                onPress={() => applyAndClose({ unhandledTap: data })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}

/** A tab on the screen's edge that opens the controls of FakeBilling and FakePush. */
export function DevPanel({ store }: { store: DevStore }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label="Dev panel"
        hitSlop={8}
        style={styles.tab}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="wrench" size={12} color={colors.onSurfaceVariant} />
      </Touchable>
      <Sheet
        isVisible={isOpen}
        title="Dev panel"
        onClose={() => setIsOpen(false)}
      >
        <PanelContent store={store} onClose={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const useStyles = createStylesHook(({ colors, radius, spacing }) => ({
  // As narrow as the screens' padding, so that it covers no content.
  tab: {
    position: 'absolute',
    top: '45%',
    left: 0,
    minWidth: spacing.lg,
    alignItems: 'center',
    borderTopRightRadius: radius.badge,
    borderBottomRightRadius: radius.badge,
    backgroundColor: colors.surfaceVariant,
  },
}));
