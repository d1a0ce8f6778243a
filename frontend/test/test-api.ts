import { randomUUID } from 'node:crypto';

import type { components } from '../src/api/schema.gen';
import { fetchMailedCode } from '../dev/fetch-mailed-code';

type Schemas = components['schemas'];

export type TestUser = Schemas['User'] & { email: string; token: string };
export type TestHome = Schemas['Home'];

interface RowInputs {
  absences: Schemas['AbsenceInput'];
  announcements: Schemas['AnnouncementInput'];
  chores: Schemas['ChoreInput'];
  events: Schemas['EventInput'];
  expenses: Schemas['ExpenseInput'];
  settlements: Schemas['SettlementInput'];
  'shopping-items': Schemas['ShoppingItemInput'];
}

/** Arranges a test's starting state through the dev server's HTTP API. */
export class TestApi {
  constructor(readonly url: string) {}

  /** Sends a JSON request as `user`, and rejects on any status but 2xx. */
  async sendRequest<Response = unknown>(
    user: { token: string } | null,
    method: string,
    path: string,
    body?: unknown,
  ): Promise<Response> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(user && { Authorization: `Bearer ${user.token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  /** Returns an address that no other test uses. */
  createEmail(): string {
    return `user-${randomUUID().slice(0, 8)}@example.com`;
  }

  fetchMailedCode(email: string): Promise<string> {
    return fetchMailedCode(this.url, email);
  }

  async signIn(email: string): Promise<TestUser> {
    await this.sendRequest(null, 'POST', '/auth/email/start', { email });
    const { token, user } = await this.sendRequest<Schemas['Session']>(
      null,
      'POST',
      '/auth/email/verify',
      { email, code: await this.fetchMailedCode(email) },
    );
    return { ...user, email, token };
  }

  async createUser(displayName: string): Promise<TestUser> {
    const user = await this.signIn(this.createEmail());
    await this.sendRequest(user, 'PATCH', '/me', { displayName });
    return { ...user, displayName };
  }

  /** The first of `members` is the admin, and the others join in order. */
  async createHome(
    [admin, ...otherMembers]: [TestUser, ...TestUser[]],
    overrides: Partial<Schemas['HomeInput']> = {},
  ): Promise<TestHome> {
    const home = await this.sendRequest<TestHome>(admin, 'POST', '/homes', {
      id: randomUUID(),
      name: 'Flat 2',
      currency: 'EUR',
      timeZone: 'UTC',
      ...overrides,
    });
    for (const member of otherMembers) {
      await this.joinHome(member, home);
    }
    return home;
  }

  async joinHome(user: TestUser, home: TestHome): Promise<void> {
    await this.sendRequest(user, 'POST', '/homes/join', {
      code: home.inviteCode,
    });
  }

  listHomes(user: TestUser): Promise<TestHome[]> {
    return this.sendRequest(user, 'GET', '/homes');
  }

  /** Returns the new row's id. */
  async createRow<Collection extends keyof RowInputs>(
    user: TestUser,
    home: TestHome,
    collection: Collection,
    row: Omit<RowInputs[Collection], 'id'>,
  ): Promise<string> {
    const id = randomUUID();
    await this.sendRequest(user, 'POST', `/homes/${home.id}/${collection}`, {
      id,
      ...row,
    });
    return id;
  }

  /** Returns the first page of the home's rows. */
  fetchRows(user: TestUser, home: TestHome): Promise<Schemas['ChangeSet']> {
    return this.sendRequest(user, 'GET', `/homes/${home.id}/sync?since=0`);
  }

  async setClock(now: Date): Promise<void> {
    await this.sendRequest(null, 'PUT', '/dev/clock', { now });
  }

  async runJobs(): Promise<void> {
    await this.sendRequest(null, 'POST', '/dev/jobs/run');
  }
}
