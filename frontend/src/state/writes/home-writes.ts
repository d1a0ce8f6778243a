import { createParams, type WriteDefinition } from './write-definition';

export const updateHome: WriteDefinition<'updateHome'> = {
  getRows: () => [],
  sendRequest: ({ body }, request) =>
    request.client.PATCH('/homes/{homeId}', {
      params: createParams(request, {}),
      body,
    }),
  applyToDraft(draft, { body }) {
    draft.home = { ...draft.home, ...body };
    if (body.planType === 'housemate') draft.home.coveredByUserId = null;
  },
};
