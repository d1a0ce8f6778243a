import { createLeavePlan } from './leave-plan';

const ANA = { userId: 'ana', role: 'admin' } as const;
const BEN = { userId: 'ben', role: 'member' } as const;
const CARA = { userId: 'cara', role: 'member' } as const;
const BEN_OWES_ANA = { fromUserId: 'ben', toUserId: 'ana', amountMinor: 500 };
const CARA_OWES_ANA = { fromUserId: 'cara', toUserId: 'ana', amountMinor: 70 };

describe('createLeavePlan', () => {
  it('requires nothing of a settled member', () => {
    expect(createLeavePlan('ben', [ANA, BEN, CARA], [CARA_OWES_ANA])).toEqual({
      kind: 'leave',
      closingDebts: [],
      successorIds: [],
    });
  });

  it('settles only the debts that involve a leaving debtor', () => {
    const debts = [BEN_OWES_ANA, CARA_OWES_ANA];

    expect(createLeavePlan('ben', [ANA, BEN, CARA], debts)).toMatchObject({
      kind: 'settle',
      closingDebts: [BEN_OWES_ANA],
    });
  });

  it('settles every debt to a leaving creditor', () => {
    const debts = [BEN_OWES_ANA, CARA_OWES_ANA];

    const plan = createLeavePlan('ana', [ANA, BEN, CARA], debts);

    expect(plan.closingDebts).toEqual(debts);
  });

  it('offers the other members as successors of the last admin', () => {
    const plan = createLeavePlan('ana', [ANA, BEN, CARA], []);

    expect(plan.successorIds).toEqual(['ben', 'cara']);
  });

  it('needs no successor while another admin remains', () => {
    const plan = createLeavePlan('ana', [ANA, { ...BEN, role: 'admin' }], []);

    expect(plan.successorIds).toEqual([]);
  });

  it('deletes the home of a sole member, whatever former members owe', () => {
    expect(createLeavePlan('ana', [ANA], [BEN_OWES_ANA])).toEqual({
      kind: 'delete',
      closingDebts: [],
      successorIds: [],
    });
  });
});
