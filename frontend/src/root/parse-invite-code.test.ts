import { parseInviteCode } from './parse-invite-code';

describe('parseInviteCode', () => {
  it.each([
    'hallway://join/K7M4QX',
    'hallway:///join/K7M4QX',
    'https://hallway.example.com/join/K7M4QX',
    'https://hallway.example.com/join/k7m4qx/',
    'https://hallway.example.com/join/K7M4QX?utm_source=chat',
  ])('reads the code in %s', (url) => {
    expect(parseInviteCode(url)).toBe('K7M4QX');
  });

  it.each([
    'hallway://join/',
    'https://hallway.example.com/',
    'https://hallway.example.com/homes/join/K7M4QX',
    'hallway://expo-development-client/?url=http://localhost/join/K7M4QX',
  ])('returns null for %s', (url) => {
    expect(parseInviteCode(url)).toBeNull();
  });
});
