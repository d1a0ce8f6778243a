/** Input limits of the API. Text lengths count Unicode code points. */
export const LIMITS = {
  displayName: 40,
  homeName: 40,
  title: 80,
  location: 200,
  notes: 1000,
  itemName: 60,
  itemQuantity: 20,
  announcementBody: 1000,
  amountMinor: 1_000_000_000_000,
  repeatInterval: 12,
  splitWeight: 10_000,
  membersPerHome: 100,
  backdatedCopies: 120,
  firstDate: '2000-01-01',
  lastDate: '2100-12-31',
} as const;
