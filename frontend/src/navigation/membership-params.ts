export type MembershipParams = {
  Membership: undefined;
};
