export type DashboardParams = {
  RejectedWrites: undefined;
};
