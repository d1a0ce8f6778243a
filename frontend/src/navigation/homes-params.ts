export type HomesParams = {
  HomePicker: undefined;
  CreateHome: undefined;
  /** `code` comes from an invite link. */
  JoinHome: { code?: string } | undefined;
  HomeSettings: undefined;
  HomeEditor: undefined;
  LeaveHome: undefined;
};
