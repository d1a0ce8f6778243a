import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { UPLOAD_TIMEOUT_MS } from '@/api/api';
import { useToast } from '@/components/use-toast';
import { useServices } from '@/services/services-context';
import { useHome } from '@/state/hooks/use-home';
import { useApi } from '@/state/hooks/use-session';
import { useToday } from '@/state/hooks/use-today';

interface ExportControl {
  isExporting: boolean;
  startExport: () => void;
}

/** Downloads the home's CSV export and opens the share sheet with it. */
export function useExport(): ExportControl {
  const { t } = useTranslation('money');
  const api = useApi();
  const { fetchFile, sharing } = useServices();
  const toast = useToast();
  const homeId = useHome().id;
  const today = useToday();

  const { isPending, mutate } = useMutation({
    mutationFn: async () => {
      const contents = await api.sendRequest(
        (client) =>
          client.GET('/homes/{homeId}/export.csv', {
            params: { path: { homeId } },
            parseAs: 'arrayBuffer',
            fetch: fetchFile,
          }),
        UPLOAD_TIMEOUT_MS,
      );
      await sharing.shareFile({
        fileName: `hallway-expenses-${today}.csv`,
        mimeType: 'text/csv',
        contents: new Uint8Array(contents),
      });
    },
    onMutate: () => toast.showMessage(t('menu.exporting')),
    onError: (error) => toast.showError(error),
  });

  return { isExporting: isPending, startExport: () => mutate() };
}
