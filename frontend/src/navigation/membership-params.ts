export type MembershipParams = {
  Membership: undefined;
  StudentEmail: undefined;
  StudentCode: { email: string };
};
