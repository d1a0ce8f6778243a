import { useCalendars, useLocales } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorScreen } from '@/components/editor-screen';
import { CURRENCY_CODES } from '@/domain/currency';
import { ConnectionNotice } from '@/household/connection-notice';
import { useServices } from '@/services/services-context';
import { useHomeActions } from '@/state/hooks/use-homes';

import { HomeFields, useHomeForm } from './home-form';

export function CreateHomeScreen(): ReactElement {
  const { t } = useTranslation('homes');
  const { createHome } = useHomeActions();
  const [{ currencyCode }] = useLocales();
  const [{ timeZone }] = useCalendars();
  // One id for all attempts, so that a retry after a lost response creates no second home.
  const [id] = useState(useServices().generateId);
  const { control, handleSubmit } = useHomeForm({
    name: '',
    currency: CURRENCY_CODES.find((code) => code === currencyCode) ?? '',
    timeZone: timeZone ?? 'UTC',
  });
  const { isDirty } = useFormState({ control });

  return (
    <EditorScreen
      title={t('create.title')}
      submitLabel={t('create.title')}
      hasChanges={isDirty}
      onSubmit={handleSubmit((values) => createHome({ id, ...values }))}
    >
      <ConnectionNotice message={t('create.needsConnection')} />
      <HomeFields control={control} autoFocus />
    </EditorScreen>
  );
}
