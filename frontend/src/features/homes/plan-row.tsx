import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanType } from '@/api/types';
import { Button } from '@/components/button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { RadioCard } from '@/components/radio-card';
import { Sheet } from '@/components/sheet';
import { toPlainDate } from '@/domain/dates';
import type { CoverageStatus } from '@/household/coverage-status';
import { RowSpinner } from '@/household/row-spinner';
import { useCommandRunner } from '@/household/use-command-runner';
import { useCoverageStatus } from '@/household/use-coverage-status';
import { useMemberName } from '@/household/use-member-name';
import { useFormatters } from '@/i18n/use-formatters';
import { useHome, useMembers } from '@/state/hooks/use-home';

import { useAdminRequests } from './use-admin-requests';

const PLAN_TYPES = ['housemate', 'wholeHome'] as const;

const COVERAGE_TILES = {
  personal: { icon: 'shield-account-outline', tone: 'primary' },
  covered: { icon: 'shield-check-outline', tone: 'success' },
  lapsed: { icon: 'shield-alert-outline', tone: 'warning' },
  uncovered: { icon: 'shield-alert-outline', tone: 'warning' },
} as const;

function useCoverageText(coverage: CoverageStatus): string {
  const { t } = useTranslation('homes');
  const { formatDate } = useFormatters();
  const { myId } = useMembers();
  const getMemberName = useMemberName();

  if (coverage.kind === 'personal') return t('plan.housemateHint');
  if (coverage.kind === 'uncovered') return t('plan.uncovered');

  const date = formatDate(toPlainDate(new Date(coverage.expiresAt)), 'short');
  if (coverage.kind === 'lapsed') return t('plan.lapsed', { date });
  return coverage.payerId === myId
    ? t('plan.coveredByMe', { date })
    : t('plan.covered', { name: getMemberName(coverage.payerId), date });
}

/** The plan type and its coverage. It opens the plan choice for an admin, and Membership for others. */
export function PlanRow(): ReactElement {
  const { t } = useTranslation('homes');
  const navigation = useNavigation();
  const home = useHome();
  const { isAdmin } = useMembers();
  const coverage = useCoverageStatus();
  const coverageText = useCoverageText(coverage);
  const { patchHome } = useAdminRequests();
  const { isRunning, runCommand } = useCommandRunner();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openMembership(): void {
    setIsSheetVisible(false);
    navigation.navigate('Membership');
  }

  async function savePlanType(planType: PlanType): Promise<void> {
    await patchHome({ planType });
    // Whole Home covers nobody until a membership is bought or assigned.
    if (planType === 'wholeHome' && navigation.isFocused()) openMembership();
  }

  function selectPlanType(planType: PlanType): void {
    setIsSheetVisible(false);
    if (planType === home.planType) return;
    const endOfCoverageWarning = {
      title: t('plan.endTitle'),
      message: t('plan.endMessage', { homeName: home.name }),
      confirmLabel: t('plan.endConfirm'),
      isDestructive: true,
    };
    runCommand({
      confirmation:
        coverage.kind === 'covered' ? endOfCoverageWarning : undefined,
      execute: () => savePlanType(planType),
    });
  }

  return (
    <>
      <ListRow
        title={t(`plan.${home.planType}`)}
        subtitle={coverageText}
        leading={<IconTile {...COVERAGE_TILES[coverage.kind]} />}
        trailing={isRunning && <RowSpinner />}
        hasChevron={!isRunning}
        isDisabled={isRunning}
        onPress={isAdmin ? () => setIsSheetVisible(true) : openMembership}
      />
      <Sheet
        title={t('plan.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        {PLAN_TYPES.map((planType) => (
          <RadioCard
            key={planType}
            title={t(`plan.${planType}`)}
            subtitle={t(`plan.${planType}Hint`)}
            isSelected={planType === home.planType}
            onSelect={() => selectPlanType(planType)}
          />
        ))}
        <Button
          variant="text"
          label={t('plan.seeMemberships')}
          onPress={openMembership}
        />
      </Sheet>
    </>
  );
}
