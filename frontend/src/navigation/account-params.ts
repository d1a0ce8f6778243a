export type AccountParams = {
  Welcome: undefined;
  NameStep: undefined;
  Account: undefined;
};
