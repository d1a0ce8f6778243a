import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { UPLOAD_TIMEOUT_MS } from '@/api/api';
import { ApiError } from '@/api/api-error';
import type { ImportReport } from '@/api/types';
import { createMultipartOptions } from '@/api/uploads';
import type { PickedDocument } from '@/services/files';
import { useHome } from '@/state/hooks/use-home';
import { useApi } from '@/state/hooks/use-session';
import { useRefresh } from '@/state/hooks/use-sync-status';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

export type DateOrder = 'dayFirst' | 'monthFirst';

interface ImportRequest {
  file: PickedDocument;
  dateOrder?: DateOrder;
  memberIds?: string;
}

type ImportMutation = UseMutationResult<ImportReport, Error, ImportRequest>;

interface Import {
  /** Changes nothing on the server. */
  preview: ImportMutation;
  /** Repeats the preview under another mapping, while the first stays on screen. */
  remap: ImportMutation;
  /** Stays pending until the imported rows are on this device. */
  commit: ImportMutation;
  /** Whether the server has finished the pending commit. */
  isSyncing: boolean;
}

export function useImport(): Import {
  const api = useApi();
  const homeId = useHome().id;
  const { refreshHome } = useRefresh();
  const [isSyncing, setIsSyncing] = useState(false);

  async function uploadFile(
    path: '/homes/{homeId}/imports' | '/homes/{homeId}/imports/preview',
    { file, ...fields }: ImportRequest,
  ): Promise<ImportReport> {
    if (file.sizeBytes > MAX_FILE_BYTES) {
      throw new ApiError({
        code: 'too_large',
        message: `file has ${file.sizeBytes} bytes, above the limit of ${MAX_FILE_BYTES}`,
      });
    }
    return api.sendRequest(
      (client) =>
        client.POST(path, {
          params: { path: { homeId } },
          ...createMultipartOptions(fields, file.formPart),
        }),
      UPLOAD_TIMEOUT_MS,
    );
  }

  function fetchPreview(request: ImportRequest): Promise<ImportReport> {
    return uploadFile('/homes/{homeId}/imports/preview', request);
  }

  const preview = useMutation({ mutationFn: fetchPreview });
  const remap = useMutation({ mutationFn: fetchPreview });
  const commit = useMutation({
    mutationFn: (request: ImportRequest) =>
      uploadFile('/homes/{homeId}/imports', request),
    onSuccess: () => {
      setIsSyncing(true);
      return refreshHome();
    },
  });
  return { preview, remap, commit, isSyncing };
}
