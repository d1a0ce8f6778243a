import type { HomePatch, Role } from '@/api/types';
import { useWrites } from '@/state/hooks/use-writes';

interface AdminRequests {
  patchHome: (patch: HomePatch) => Promise<void>;
  regenerateInviteCode: () => Promise<void>;
  setRole: (userId: string, role: Role) => Promise<void>;
  removeMember: (userId: string) => Promise<void>;
}

/** The administration requests of the open home. They are never queued. */
export function useAdminRequests(): AdminRequests {
  const { sendRequest } = useWrites();

  return {
    patchHome: (body) =>
      sendRequest((client, homeId) =>
        client.PATCH('/homes/{homeId}', { params: { path: { homeId } }, body }),
      ),
    regenerateInviteCode: () =>
      sendRequest((client, homeId) =>
        client.POST('/homes/{homeId}/invite-code', {
          params: { path: { homeId } },
        }),
      ),
    setRole: (userId, role) =>
      sendRequest((client, homeId) =>
        client.PATCH('/homes/{homeId}/members/{userId}', {
          params: { path: { homeId, userId } },
          body: { role },
        }),
      ),
    removeMember: (userId) =>
      sendRequest((client, homeId) =>
        client.DELETE('/homes/{homeId}/members/{userId}', {
          params: { path: { homeId, userId } },
        }),
      ),
  };
}
