import { createParams, type WriteDefinition } from './write-definition';

export const createAnnouncement: WriteDefinition<'createAnnouncement'> = {
  getRows: ({ body }) => [
    { collection: 'announcements', id: body.id, isCreated: true },
  ],
  sendRequest: ({ body }, request) =>
    request.client.POST('/homes/{homeId}/announcements', {
      params: createParams(request, {}),
      body,
    }),
  applyToDraft(draft, { body }, { userId, createdAt }) {
    draft.insertRow('announcements', {
      pinned: false,
      ...body,
      authorId: userId,
      createdAt,
      editedAt: null,
      deletedAt: null,
    });
  },
};

export const updateAnnouncement: WriteDefinition<'updateAnnouncement'> = {
  getRows: ({ id }) => [{ collection: 'announcements', id }],
  sendRequest: ({ id, body }, request) =>
    request.client.PATCH('/homes/{homeId}/announcements/{id}', {
      params: createParams(request, { id }),
      body,
    }),
  applyToDraft(draft, { id, body: patch }, { createdAt }) {
    draft.updateRow('announcements', id, ({ body, editedAt }) => ({
      ...patch,
      editedAt: (patch.body ?? body) === body ? editedAt : createdAt,
    }));
  },
};
