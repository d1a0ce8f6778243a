export type ShoppingParams = {
  ShoppingItemEditor: { itemId: string };
};
