import type { ChoreInput } from '../../src/api/types';
import type { TestApi, TestHome, TestUser } from '../../test/test-api';

export interface ChoreHousehold {
  maya: TestUser;
  jonas: TestUser;
  home: TestHome;
  /** Creates "Bins", due today, that rotates weekly from Maya to Jonas. */
  createChore: (fields?: Partial<ChoreInput>) => Promise<string>;
}

export async function createChoreHousehold(
  api: TestApi,
): Promise<ChoreHousehold> {
  const maya = await api.createUser('Maya');
  const jonas = await api.createUser('Jonas');
  const home = await api.createHome([maya, jonas]);
  return {
    maya,
    jonas,
    home,
    createChore: (fields) =>
      api.createRow(maya, home, 'chores', {
        title: 'Bins',
        difficulty: 1,
        dueAt: '2027-01-12',
        repeatRule: 'weekly',
        rotation: [maya.id, jonas.id],
        ...fields,
      }),
  };
}
