import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { Banner } from '@/components/banner';
import { SummaryCard } from '@/components/summary-card';
import { useCoverageStatus } from '@/household/use-coverage-status';
import { useMemberName } from '@/household/use-member-name';
import { useAccess, useHome, useMembers } from '@/state/hooks/use-home';
import { useHomes } from '@/state/hooks/use-homes';

import { type AccessSummary, summarizeOwnAccess } from './entitlements';
import { useFormatExpiry } from './use-format-expiry';

const TRIAL_DAY_COUNT = 14;

type AccessSummaryCardProps = AccessSummary & { homeName?: string };

function AccessSummaryCard({
  source,
  expiresAt,
  daysLeft,
  homeName,
}: AccessSummaryCardProps): ReactElement {
  const { t } = useTranslation('membership');
  const date = useFormatExpiry()(expiresAt);
  const label = t(`kinds.${source}`);

  if (daysLeft === 0) {
    return (
      <SummaryCard
        label={label}
        value={t('access.ended', { date })}
        caption={t('access.endedHint')}
      />
    );
  }
  if (source === 'trial') {
    return (
      <SummaryCard
        label={label}
        value={t('access.daysLeft', { count: daysLeft })}
        progress={daysLeft / TRIAL_DAY_COUNT}
        caption={t('access.trialHint')}
      />
    );
  }
  return (
    <SummaryCard
      label={label}
      value={t('access.full')}
      caption={
        source === 'wholeHome' && homeName
          ? t('access.coveredUntil', { homeName, date })
          : t('access.until', { date })
      }
    />
  );
}

/** Tells a member whom someone else covers that there is nothing to buy for this home. */
function OtherPayerBanner(): ReactElement | null {
  const { t } = useTranslation('membership');
  const { myId } = useMembers();
  const coverage = useCoverageStatus();
  const getMemberName = useMemberName();

  if (coverage.kind !== 'covered' || coverage.payerId === myId) return null;
  return (
    <Banner
      icon="shield-check-outline"
      message={t('access.otherPayer', {
        name: getMemberName(coverage.payerId),
      })}
    />
  );
}

function HomeAccessCard(): ReactElement | null {
  const { name } = useHome();
  const { source, expiresAt, daysLeft } = useAccess();

  if (source === null || expiresAt === null || daysLeft === null) return null;
  return (
    <>
      <AccessSummaryCard
        source={source}
        expiresAt={expiresAt}
        daysLeft={daysLeft}
        homeName={name}
      />
      <OtherPayerBanner />
    </>
  );
}

/** The access in the open home, which includes its coverage and is known offline, or else the user's own. */
export function AccessCard({
  membership,
}: {
  membership: Membership | undefined;
}): ReactElement | null {
  const { selectedHomeId } = useHomes();

  if (selectedHomeId !== null) return <HomeAccessCard />;
  const summary = membership && summarizeOwnAccess(membership);
  return summary ? <AccessSummaryCard {...summary} /> : null;
}
