import { createI18n } from '@/i18n/create-i18n';

import { createAnnouncementSchema } from './announcement-schema';

const schema = createAnnouncementSchema(
  createI18n().getFixedT(null, 'announcements'),
);

function listErrors(body: string): string[] {
  const { error } = schema.safeParse({ body, pinned: false });
  return error?.issues.map(({ message }) => message) ?? [];
}

describe('createAnnouncementSchema', () => {
  it('accepts 1,000 emoji', () => {
    expect(listErrors('🎉'.repeat(1000))).toEqual([]);
  });

  it('states by how many characters the body exceeds the limit', () => {
    expect(listErrors('a'.repeat(1003))).toEqual([
      'That’s 3 characters too long.',
    ]);
  });

  it('rejects a body of whitespace', () => {
    expect(listErrors(' \n ')).toEqual(['Write something first.']);
  });
});
