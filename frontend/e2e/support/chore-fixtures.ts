import type { ChoreInput } from '../../src/api/types';
import type { TestHome, TestUser } from '../../test/test-api';
import type { Device } from './device';
import { test as baseTest } from './fixtures';

interface ChoreHousehold {
  /** The admin. */
  maya: TestUser;
  jonas: TestUser;
  home: TestHome;
  /** Creates "Bins", due on 12 January 2027, that rotates weekly from Maya to Jonas. */
  createChore: (fields?: Partial<ChoreInput>) => Promise<string>;
  /** Opens a device on which `user` is signed in, Maya by default, and selects a tab. */
  openTab: (
    name: Parameters<Device['openTab']>[0],
    user?: TestUser,
  ) => Promise<Device>;
}

/** `household` is created after the `beforeEach` hooks, so its trials start at the time that they set. */
export const test = baseTest.extend<{ household: ChoreHousehold }>({
  household: async ({ api, openDevice }, provide) => {
    const maya = await api.createUser('Maya');
    const jonas = await api.createUser('Jonas');
    const home = await api.createHome([maya, jonas]);
    await provide({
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
      async openTab(name, user = maya) {
        const device = await openDevice({ user, home });
        await device.openTab(name);
        return device;
      },
    });
  },
});
