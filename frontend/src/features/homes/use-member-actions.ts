import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/action-sheet';
import type { Command } from '@/household/use-command-runner';
import { useCoverageStatus } from '@/household/use-coverage-status';
import { useFormatters } from '@/i18n/use-formatters';
import { useBalances, useHome, useMembers } from '@/state/hooks/use-home';
import type { HomeMember } from '@/state/rows/home-members';

import { hasOtherAdmin } from './leave-plan';
import { useAdminRequests } from './use-admin-requests';

type MemberAction = Omit<SheetAction, 'onPress'> & { command: Command };

function useRemovalMessage({ userId, displayName }: HomeMember): string {
  const { t } = useTranslation('homes');
  const { formatMoney } = useFormatters();
  const home = useHome();
  const coverage = useCoverageStatus();
  const netMinor =
    useBalances().all.find((balance) => balance.userId === userId)?.netMinor ??
    0;

  const paragraphs: string[] = [];
  if (netMinor !== 0) {
    paragraphs.push(
      t(netMinor < 0 ? 'members.removeOwing' : 'members.removeOwed', {
        name: displayName,
        amount: formatMoney(Math.abs(netMinor), home.currency),
      }),
    );
  }
  if (coverage.kind === 'covered' && coverage.payerId === userId) {
    paragraphs.push(t('members.removePayer'));
  }
  paragraphs.push(t('members.removeMessage', { homeName: home.name }));
  return paragraphs.join('\n\n');
}

/** Returns the actions that the user may take on `member`. */
export function useMemberActions(member: HomeMember): MemberAction[] {
  const { t } = useTranslation(['homes', 'common']);
  const { current, isAdmin } = useMembers();
  const { setRole, removeMember } = useAdminRequests();
  const removalMessage = useRemovalMessage(member);
  const { userId, displayName: name } = member;

  const promotion: MemberAction = {
    label: t('members.promote'),
    description: t('members.promoteHint'),
    icon: 'shield-account-outline',
    command: {
      execute: () => setRole(userId, 'admin'),
      successMessage: t('members.promoted', { name }),
    },
  };
  const demotion: MemberAction = {
    label: t('members.demote'),
    description: t('members.demoteHint'),
    icon: 'shield-off-outline',
    command: {
      execute: () => setRole(userId, 'member'),
      successMessage: t('members.demoted', { name }),
    },
  };
  const resignation: MemberAction = {
    label: t('members.stepDown'),
    icon: 'shield-off-outline',
    command: {
      confirmation: {
        title: t('members.stepDownTitle'),
        message: t('members.stepDownMessage'),
        confirmLabel: t('members.stepDownConfirm'),
      },
      execute: () => setRole(userId, 'member'),
      successMessage: t('members.steppedDown'),
    },
  };
  const removal: MemberAction = {
    label: t('members.remove'),
    icon: 'account-remove-outline',
    isDestructive: true,
    command: {
      confirmation: {
        title: t('members.removeTitle', { name }),
        message: removalMessage,
        confirmLabel: t('common:remove'),
        isDestructive: true,
      },
      execute: () => removeMember(userId),
      successMessage: t('members.removed', { name }),
    },
  };

  if (!isAdmin) return [];
  if (member.isMe) return hasOtherAdmin(current, userId) ? [resignation] : [];
  return [member.role === 'admin' ? demotion : promotion, removal];
}
