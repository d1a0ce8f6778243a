import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import type { ConfirmOptions } from '@/components/confirm-dialog';
import { useConfirm } from '@/components/confirm-provider';
import { useErrorMessage } from '@/i18n/use-error-message';
import type { Product } from '@/services/billing';
import { useUser } from '@/state/hooks/use-session';

import { type CheckoutIssue, useCheckout } from './use-checkout';
import type { PlanSelection } from './use-plan-selection';

const ISSUE_APPEARANCES = {
  pending: { tone: 'primary', icon: 'clock-outline' },
  refused: { tone: 'error', icon: 'credit-card-off-outline' },
  unavailable: { tone: 'neutral', icon: 'store-off-outline' },
} as const;

function IssueBanner({ issue }: { issue: CheckoutIssue }): ReactElement {
  const { t } = useTranslation('membership');
  const getErrorMessage = useErrorMessage();

  return issue.status === 'unrecorded' ? (
    <Banner
      tone="warning"
      title={t('purchase.unrecorded')}
      message={getErrorMessage(issue.error)}
    />
  ) : (
    <Banner
      {...ISSUE_APPEARANCES[issue.status]}
      title={t(`purchase.${issue.status}.title`)}
      message={t(`purchase.${issue.status}.message`)}
    />
  );
}

interface CheckoutFooterProps {
  product: Product;
  selection: PlanSelection;
}

export function CheckoutFooter({
  product,
  selection: { home, hasOtherPayer, ownedProduct, isEnding },
}: CheckoutFooterProps): ReactElement {
  const { t } = useTranslation(['membership', 'common']);
  const confirm = useConfirm();
  const { id: userId } = useUser();
  const checkout = useCheckout();
  // The background listener can complete an order while this screen is open.
  const issue =
    checkout.issue?.order.product.id === ownedProduct?.id
      ? null
      : checkout.issue;
  const isWholeHome = product.plan === 'wholeHome';
  const isHomeMissing = isWholeHome && !home;
  const isOwned = product.id === ownedProduct?.id;

  function getButtonLabel(): string {
    const plan = t(`kinds.${product.plan}`);
    if (!ownedProduct) return t('plans.get', { plan });
    if (isOwned) return t('plans.owned');
    return ownedProduct.plan === product.plan
      ? t(`plans.switchPeriod.${product.period}`)
      : t('plans.switch', { plan });
  }

  function getCaption(): string {
    if (isHomeMissing) return t('plans.homeRequired');
    return isOwned && isEnding
      ? t('plans.ending')
      : t(`plans.renews.${product.period}`);
  }

  function getWarning(): ConfirmOptions | null {
    if (!home) return null;
    const homeName = home.name;
    if (isWholeHome && hasOtherPayer) {
      return {
        title: t('plans.coveredTitle', { homeName }),
        message: t('plans.coveredMessage'),
        confirmLabel: t('plans.coveredConfirm'),
      };
    }
    const isCovering =
      ownedProduct?.plan === 'wholeHome' && home.coveredByUserId === userId;
    if (!isWholeHome && isCovering) {
      return {
        title: t('plans.downgradeTitle', { homeName }),
        message: t('plans.downgradeMessage'),
        confirmLabel: t('plans.downgradeConfirm'),
      };
    }
    return null;
  }

  async function startCheckout(): Promise<void> {
    const warning = getWarning();
    if (warning && !(await confirm(warning))) return;
    checkout.placeOrder({
      product,
      homeId: isWholeHome && home ? home.id : null,
    });
  }

  return (
    <>
      {issue && <IssueBanner issue={issue} />}
      {issue?.status === 'unrecorded' ? (
        <Button
          label={t('common:retry')}
          onPress={() => checkout.retryRecording(issue.order, issue.purchase)}
        />
      ) : (
        <Button
          label={getButtonLabel()}
          isDisabled={isOwned || isHomeMissing}
          isLoading={checkout.isBusy}
          onPress={() => void startCheckout()}
        />
      )}
      <AppText variant="caption" align="center">
        {getCaption()}
      </AppText>
    </>
  );
}
