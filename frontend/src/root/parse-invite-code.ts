const INVITE_LINK_PATTERN =
  /^(?:hallway:\/\/\/?|https?:\/\/[^/]+\/)join\/([a-z0-9]{1,32})\/?(?:[?#]|$)/i;

/** Returns the code in hallway://join/CODE or https://HOST/join/CODE, or null for any other `url`. */
export function parseInviteCode(url: string): string | null {
  return INVITE_LINK_PATTERN.exec(url)?.[1]?.toUpperCase() ?? null;
}
