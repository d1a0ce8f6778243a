import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { OptionSheet } from '@/components/option-sheet';
import { RowSpinner } from '@/household/row-spinner';
import { useCommandRunner } from '@/household/use-command-runner';
import { useHomes } from '@/state/hooks/use-homes';
import { useApi } from '@/state/hooks/use-session';

import { useStoreMembership } from './use-membership';
import { useHomeIdToCover } from './use-record-purchase';

/** Shows and moves the coverage of the user's Whole Home subscription. */
export function CoveredHomeRow({
  coveredHomeId,
}: {
  coveredHomeId: string | null;
}): ReactElement {
  const { t } = useTranslation('membership');
  const api = useApi();
  const { homes } = useHomes();
  const storeMembership = useStoreMembership();
  const [, setHomeIdToCover] = useHomeIdToCover();
  const { isRunning, runCommand } = useCommandRunner();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const coveredHome = homes.find(({ id }) => id === coveredHomeId);
  const canMove = homes.some(({ id }) => id !== coveredHomeId) && !isRunning;

  async function saveCoverage(homeId: string): Promise<void> {
    storeMembership(
      await api.sendRequest((client) =>
        client.PUT('/me/coverage', { body: { homeId } }),
      ),
    );
    // The choice of an abandoned purchase must not override this one at the next renewal.
    setHomeIdToCover(null);
  }

  function moveCoverage(homeId: string): void {
    const homeName = homes.find(({ id }) => id === homeId)?.name;
    if (homeName === undefined || homeId === coveredHomeId) return;
    runCommand({
      confirmation: coveredHome && {
        title: t('coverage.moveTitle', { homeName }),
        message: t('coverage.moveMessage', { homeName: coveredHome.name }),
        confirmLabel: t('coverage.moveConfirm'),
      },
      execute: () => saveCoverage(homeId),
      successMessage: t('coverage.moved', { homeName }),
    });
  }

  return (
    <>
      <ListRow
        title={t(coveredHome ? 'coverage.label' : 'coverage.none')}
        subtitle={coveredHome?.name ?? t('coverage.noneHint')}
        leading={
          coveredHome ? (
            <IconTile icon="shield-check-outline" tone="success" />
          ) : (
            <IconTile icon="shield-alert-outline" tone="warning" />
          )
        }
        trailing={isRunning && <RowSpinner />}
        hasChevron={canMove}
        onPress={canMove ? () => setIsSheetVisible(true) : undefined}
      />
      <OptionSheet
        label={t('plans.homeToCover')}
        options={homes.map(({ id, name }) => ({ value: id, label: name }))}
        value={coveredHome?.id}
        isVisible={isSheetVisible}
        onChange={moveCoverage}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
