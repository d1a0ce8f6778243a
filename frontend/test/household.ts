import type { ExpenseInput } from '../src/api/types';
import { splitEqually } from '../src/domain/split';
import type { TestApi, TestHome, TestUser } from './test-api';

export interface Household {
  home: TestHome;
  /** The admin. The members joined in the order Maya, Jonas, Priya. */
  maya: TestUser;
  jonas: TestUser;
  priya: TestUser;
  /** Adds an expense that `payer` paid and created, split equally among `participants`. */
  addExpense: (
    payer: TestUser,
    fields: Pick<ExpenseInput, 'title' | 'amountMinor'> & Partial<ExpenseInput>,
    participants?: TestUser[],
  ) => Promise<string>;
  addSettlement: (
    sender: TestUser,
    recipient: TestUser,
    amountMinor: number,
  ) => Promise<string>;
}

export async function createHousehold(api: TestApi): Promise<Household> {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const priya = await api.createUser('Priya');
  const home = await api.createHome([maya, jonas, priya]);

  return {
    home,
    maya,
    jonas,
    priya,
    addExpense: (payer, fields, participants = [maya, jonas, priya]) =>
      api.createRow(payer, home, 'expenses', {
        payerId: payer.id,
        category: 'other',
        date: home.createdAt.slice(0, 10),
        splitMode: 'equal',
        shares: splitEqually(
          fields.amountMinor,
          participants.map(({ id }) => id),
        ),
        ...fields,
      }),
    addSettlement: (sender, recipient, amountMinor) =>
      api.createRow(sender, home, 'settlements', {
        fromUserId: sender.id,
        toUserId: recipient.id,
        amountMinor,
      }),
  };
}
