import { createParams, type WriteDefinition } from './write-definition';

const NOT_PURCHASED = {
  status: 'pending',
  purchaseId: null,
  purchasedBy: null,
  purchasedAt: null,
} as const;

export const createShoppingItem: WriteDefinition<'createShoppingItem'> = {
  getRows: ({ body }) => [
    { collection: 'shoppingItems', id: body.id, isCreated: true },
  ],
  sendRequest: ({ body }, request) =>
    request.client.POST('/homes/{homeId}/shopping-items', {
      params: createParams(request, {}),
      body,
    }),
  applyToDraft(draft, { body }, { userId, createdAt }) {
    draft.insertRow('shoppingItems', {
      quantity: '',
      category: 'groceries',
      urgent: false,
      ...body,
      ...NOT_PURCHASED,
      addedBy: userId,
      createdAt,
      deletedAt: null,
    });
  },
};

export const updateShoppingItem: WriteDefinition<'updateShoppingItem'> = {
  getRows: ({ id }) => [{ collection: 'shoppingItems', id }],
  sendRequest: ({ id, body }, request) =>
    request.client.PATCH('/homes/{homeId}/shopping-items/{id}', {
      params: createParams(request, { id }),
      body,
    }),
  applyToDraft(draft, { id, body }) {
    draft.updateRow('shoppingItems', id, () => body);
  },
};

export const setShoppingItemStatus: WriteDefinition<'setShoppingItemStatus'> = {
  getRows: ({ id }) => [{ collection: 'shoppingItems', id }],
  sendRequest: ({ id, body }, request) =>
    request.client.PATCH('/homes/{homeId}/shopping-items/{id}', {
      params: createParams(request, { id }),
      body,
    }),
  applyToDraft(draft, { id, body }, { userId, createdAt }) {
    draft.updateRow('shoppingItems', id, (item) => {
      const isSamePurchase = item.purchaseId === body.purchaseId;
      if (body.status === 'pending') return isSamePurchase ? NOT_PURCHASED : {};
      return isSamePurchase
        ? {}
        : { ...body, purchasedBy: userId, purchasedAt: createdAt };
    });
  },
};
