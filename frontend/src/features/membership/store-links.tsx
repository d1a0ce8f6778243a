import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { useToast } from '@/components/use-toast';
import { useServices } from '@/services/services-context';
import { createStylesHook } from '@/theme/create-styles-hook';

import { useRecordPurchase } from './use-record-purchase';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

/** The links that the app stores require beside a subscription offer. */
export function StoreLinks(): ReactElement {
  const { t } = useTranslation('membership');
  const styles = useStyles();
  const toast = useToast();
  const { billing, legalUrls, openUrl } = useServices();
  const recordPurchase = useRecordPurchase();

  async function restorePurchases(): Promise<void> {
    const purchases = await billing.restore();
    for (const purchase of purchases) {
      await recordPurchase(purchase);
    }
    toast.showMessage(
      t(purchases.length > 0 ? 'restore.done' : 'restore.none'),
    );
  }

  const { mutate, isPending } = useMutation({
    mutationFn: restorePurchases,
    onError: toast.showError,
  });

  return (
    <View style={styles.links}>
      <Button
        variant="text"
        isCompact
        label={t('restore.action')}
        isLoading={isPending}
        onPress={mutate}
      />
      {LEGAL_DOCUMENTS.map((document) => (
        <Button
          key={document}
          variant="text"
          isCompact
          label={t(`plans.${document}`)}
          onPress={() =>
            void openUrl(legalUrls[document]).catch(toast.showError)
          }
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(() => ({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
