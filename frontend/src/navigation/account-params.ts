export type AccountParams = {
  Welcome: undefined;
  SignInCode: { email: string };
  NameStep: undefined;
  Account: undefined;
  NameEditor: undefined;
  AddEmail: undefined;
  AddEmailCode: { email: string };
  DeleteAccount: undefined;
};
