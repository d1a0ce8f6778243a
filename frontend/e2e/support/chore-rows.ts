import { randomUUID } from 'node:crypto';

import type { TestApi, TestHome, TestUser } from '../../test/test-api';

interface CompletionFields {
  choreId: string;
  dueAt: string;
  /** Defaults to 18:00 UTC on the due date. */
  doneAt?: string;
  photoRef?: string;
}

export async function createCompletion(
  api: TestApi,
  user: TestUser,
  home: TestHome,
  { choreId, ...fields }: CompletionFields,
): Promise<void> {
  await api.sendRequest(
    user,
    'POST',
    `/homes/${home.id}/chores/${choreId}/completions`,
    {
      id: randomUUID(),
      doneAt: `${fields.dueAt.slice(0, 10)}T18:00:00Z`,
      ...fields,
    },
  );
}
