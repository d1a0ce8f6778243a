import { createParams, type WriteDefinition } from './write-definition';

export const createSettlement: WriteDefinition<'createSettlement'> = {
  getRows: ({ body }) => [
    { collection: 'settlements', id: body.id, isCreated: true },
  ],
  sendRequest: ({ body }, request) =>
    request.client.POST('/homes/{homeId}/settlements', {
      params: createParams(request, {}),
      body: { ...body, at: request.createdAt },
    }),
  applyToDraft(draft, { body }, { userId, createdAt }) {
    draft.insertRow('settlements', {
      ...body,
      at: createdAt,
      createdBy: userId,
      createdAt,
      deletedBy: null,
      deletedAt: null,
    });
  },
};
