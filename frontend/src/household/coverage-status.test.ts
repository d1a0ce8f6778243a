import { getCoverageStatus } from './coverage-status';

const EXPIRES_AT = '2027-02-01T09:00:00Z';
const BEFORE_EXPIRY = new Date('2027-02-01T08:59:59.999Z');
const COVERED_HOME = { planType: 'wholeHome', coveredByUserId: 'ana' } as const;

describe('getCoverageStatus', () => {
  it('is personal on the Housemate plan', () => {
    const home = { planType: 'housemate', coveredByUserId: null } as const;

    expect(getCoverageStatus(home, null, BEFORE_EXPIRY).kind).toBe('personal');
  });

  it('is uncovered on the Whole Home plan without a payer', () => {
    const home = { ...COVERED_HOME, coveredByUserId: null };

    expect(getCoverageStatus(home, null, BEFORE_EXPIRY).kind).toBe('uncovered');
  });

  it('is covered until the expiry', () => {
    expect(getCoverageStatus(COVERED_HOME, EXPIRES_AT, BEFORE_EXPIRY)).toEqual({
      kind: 'covered',
      payerId: 'ana',
      expiresAt: EXPIRES_AT,
    });
  });

  it('is lapsed from the expiry on', () => {
    const now = new Date(EXPIRES_AT);

    expect(getCoverageStatus(COVERED_HOME, EXPIRES_AT, now).kind).toBe(
      'lapsed',
    );
  });
});
