import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api/api-error';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { RadioCard } from '@/components/radio-card';
import { ScrollBody } from '@/components/scroll-body';

import { ImportStep } from './import-step';
import type { DateOrder } from './use-import';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

type DateOrderStepProps = {
  /** An `import_ambiguous_date` error. */
  error: ApiError;
  onSubmit: (dateOrder: DateOrder) => void;
};

export function DateOrderStep({
  error,
  onSubmit,
}: DateOrderStepProps): ReactElement {
  const { t } = useTranslation(['money', 'common']);
  const [selectedOrder, setSelectedOrder] = useState<DateOrder>();
  const { line = '', value = '' } = error.params;

  return (
    <ImportStep
      footer={
        <Button
          label={t('common:continue')}
          isDisabled={selectedOrder === undefined}
          onPress={() => selectedOrder && onSubmit(selectedOrder)}
        />
      }
    >
      <ScrollBody>
        <EmptyState
          isCompact
          illustration="calendar"
          title={t('import.dateOrder.title')}
          message={t('import.dateOrder.message', { line, value })}
        />
        {DATE_ORDERS.map((dateOrder) => (
          <RadioCard
            key={dateOrder}
            title={t(`import.dateOrder.${dateOrder}`)}
            subtitle={t(`import.dateOrder.${dateOrder}Example`)}
            isSelected={dateOrder === selectedOrder}
            onSelect={() => setSelectedOrder(dateOrder)}
          />
        ))}
      </ScrollBody>
    </ImportStep>
  );
}
