import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { ConnectionNotice } from '@/household/connection-notice';
import { useCommandRunner } from '@/household/use-command-runner';
import { useCoverageStatus } from '@/household/use-coverage-status';
import { useBalances, useHome, useMembers } from '@/state/hooks/use-home';
import { useRefresh } from '@/state/hooks/use-sync-status';
import {
  usePendingCount,
  useRejectedWrites,
  useWrites,
} from '@/state/hooks/use-writes';
import { createStylesHook } from '@/theme/create-styles-hook';

import { ClosingDebtSection } from './closing-debt-section';
import { createLeavePlan } from './leave-plan';
import { SuccessorSection } from './successor-section';
import { UnsentWritesBanner } from './unsent-writes-banner';
import { useAdminRequests } from './use-admin-requests';

/** Shows everything that would make the server refuse, each with its resolution. */
export function LeaveHomeScreen(): ReactElement {
  const { t } = useTranslation('homes');
  const styles = useStyles();
  const { name: homeName } = useHome();
  const { myId, current } = useMembers();
  const { debts } = useBalances();
  const coverage = useCoverageStatus();
  const { leaveHome, generateId } = useWrites();
  const { setRole } = useAdminRequests();
  const { refreshHome } = useRefresh();
  const { isRunning, runCommand } = useCommandRunner();
  const unsentCount =
    usePendingCount() + useRejectedWrites().rejectedWrites.length;
  const [chosenUserId, setChosenUserId] = useState<string>();

  const { kind, closingDebts, successorIds } = createLeavePlan(
    myId,
    current,
    debts,
  );
  const successorId = successorIds.find((userId) => userId === chosenUserId);
  const isSuccessorMissing = successorIds.length > 0 && !successorId;

  async function executeLeavePlan(): Promise<void> {
    if (successorId) await setRole(successorId, 'admin');
    try {
      await leaveHome(
        closingDebts.map((debt) => ({ id: generateId(), ...debt })),
      );
    } catch (error) {
      // After a refusal, the sync brings the requirement that this phone had missed.
      void refreshHome();
      throw error;
    }
  }

  function confirmLeaving(): void {
    runCommand({
      confirmation: {
        title: t('leave.heading', { homeName }),
        message: t(`leave.${kind}.message`),
        confirmLabel: t(`leave.${kind}.confirm`),
        isDestructive: true,
      },
      execute: executeLeavePlan,
      successMessage: t(`leave.${kind}.done`, { homeName }),
    });
  }

  return (
    <Screen
      title={t('leave.title')}
      leading="back"
      footer={
        <>
          {isSuccessorMissing && (
            <AppText variant="caption" align="center">
              {t('leave.successorRequired')}
            </AppText>
          )}
          <Button
            variant="danger"
            label={t(`leave.${kind}.action`)}
            isDisabled={isSuccessorMissing || unsentCount > 0}
            isLoading={isRunning}
            onPress={confirmLeaving}
          />
        </>
      }
    >
      <ScrollBody onRefresh={refreshHome}>
        <ConnectionNotice message={t('leave.needsConnection')} />
        {unsentCount > 0 && <UnsentWritesBanner count={unsentCount} />}
        <View style={styles.intro}>
          <AppText role="heading" variant="headline">
            {t('leave.heading', { homeName })}
          </AppText>
          <AppText color="onSurfaceVariant">
            {t(kind === 'delete' ? 'leave.soleMessage' : 'leave.message')}
          </AppText>
        </View>
        {coverage.kind === 'covered' && coverage.payerId === myId && (
          <Banner
            tone="warning"
            icon="shield-alert-outline"
            message={t('leave.coverage')}
          />
        )}
        {closingDebts.length > 0 && <ClosingDebtSection debts={closingDebts} />}
        {successorIds.length > 0 && (
          <SuccessorSection
            userIds={successorIds}
            selectedUserId={successorId}
            onSelect={setChosenUserId}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  intro: { gap: spacing.xs, paddingHorizontal: spacing.xs },
}));
