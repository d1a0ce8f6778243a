import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { FieldGroup } from '@/components/picker-field';
import { RadioCard } from '@/components/radio-card';
import { RowValue } from '@/components/row-value';
import { SegmentedSwitch } from '@/components/segmented-switch';
import { SelectField } from '@/components/select-field';
import { SkeletonList } from '@/components/skeleton-list';
import type { Product } from '@/services/billing';
import { useHomes } from '@/state/hooks/use-homes';

import { calculateSavingPercent } from './products';
import type { PlanSelection } from './use-plan-selection';

interface PlanCardProps {
  product: Product;
  selection: PlanSelection;
}

function PlanCard({ product, selection }: PlanCardProps): ReactElement {
  const { t } = useTranslation('membership');
  const { plan, period, displayPrice } = product;
  const { home } = selection;

  return (
    <RadioCard
      title={t(`kinds.${plan}`)}
      subtitle={
        plan === 'wholeHome' && home
          ? t('plans.namedHomeHint', { homeName: home.name })
          : t(`plans.${plan}Hint`)
      }
      trailing={
        <RowValue
          value={displayPrice}
          caption={t(`plans.perPeriod.${period}`)}
        />
      }
      isSelected={plan === selection.plan}
      onSelect={() => selection.updateChoices({ plan })}
    />
  );
}

interface PlanPickerProps {
  productsQuery: UseQueryResult<Product[]>;
  selection: PlanSelection;
}

/** The store's products in each of their load states. The parent supplies the gaps. */
export function PlanPicker({
  productsQuery: { data: products, isFetching, refetch },
  selection,
}: PlanPickerProps): ReactElement {
  const { t } = useTranslation(['membership', 'common']);
  const { homes } = useHomes();
  const { plan, period, home, ownedProduct, updateChoices } = selection;

  if (!products) {
    return isFetching ? (
      <SkeletonList rowCount={2} />
    ) : (
      <Banner
        tone="error"
        title={t('plans.failedTitle')}
        message={t('plans.failedMessage')}
        action={{ label: t('common:retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (products.length === 0) {
    return (
      <Banner
        tone="neutral"
        icon="store-off-outline"
        title={t('purchase.unavailable.title')}
        message={t('purchase.unavailable.message')}
      />
    );
  }

  const percent = calculateSavingPercent(products);
  const hasHomeChoice =
    plan === 'wholeHome' && ownedProduct?.plan !== plan && homes.length > 1;
  return (
    <>
      <SegmentedSwitch
        label={t('plans.period')}
        options={[
          { value: 'monthly', label: t('plans.monthly') },
          {
            value: 'annual',
            label:
              percent > 0
                ? t('plans.annualWithSaving', { percent })
                : t('plans.annual'),
          },
        ]}
        value={period}
        onChange={(newPeriod) => updateChoices({ period: newPeriod })}
      />
      {products
        .filter((product) => product.period === period)
        .map((product) => (
          <PlanCard
            key={product.plan}
            product={product}
            selection={selection}
          />
        ))}
      {hasHomeChoice && (
        <FieldGroup>
          <SelectField
            label={t('plans.homeToCover')}
            options={homes.map(({ id, name }) => ({ value: id, label: name }))}
            value={home?.id}
            onChange={(homeId) => updateChoices({ homeId })}
          />
        </FieldGroup>
      )}
    </>
  );
}
