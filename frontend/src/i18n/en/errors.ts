import type { ErrorCode } from '@/api/types';

/** Keyed by the API's error codes, followed by the codes that the app raises itself. */
export const errors = {
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  read_only:
    'This home is read-only for you. Choose a membership to make changes.',
  forbidden: 'Only the person who added this, or an admin, can do that.',
  not_member: 'You’re no longer a member of this home.',
  not_found: 'This no longer exists. Someone may have deleted it.',
  invite_code_not_found: 'Code not found',
  conflict:
    'This clashes with something that’s already saved. Try adding it again.',
  balance_not_zero: 'There’s still money to settle. Settle up first.',
  last_admin: 'Every home needs an admin. Make someone else an admin first.',
  currency_locked:
    'The currency can’t change once a home has expenses or payments.',
  not_latest_completion:
    'This chore has been done again since, so it can’t be undone.',
  email_in_use: 'Another account already uses this email address.',
  purchase_in_use: 'This subscription belongs to another Hallway account.',
  already_covered: 'Someone else already covers this home.',
  no_entitlement: 'You need an active Whole Home membership to cover a home.',
  too_large:
    'This is too large to send. Photos can be up to 10 MB, and files up to 5 MB.',
  invalid_input: 'Some details weren’t accepted. Check them and try again.',
  invalid_email: 'That doesn’t look like an email address.',
  invalid_code:
    'That code is wrong or has expired. Check it, or ask for a new one.',
  invalid_identity_token:
    'Apple couldn’t confirm your sign-in. Please try again.',
  invalid_purchase:
    'The store didn’t confirm this purchase. Try restoring your purchases.',
  invalid_photo:
    'That file isn’t a photo Hallway can read. Choose another one.',
  photo_not_found: 'That photo is no longer available. Add it again.',
  photo_required: 'This chore needs a photo.',
  university_not_listed:
    'We don’t recognize that university. Use the address your university gave you.',
  home_full: 'This home is full. A home can have up to 100 members.',
  too_many_homes: 'You can be in up to 50 homes. Leave one first.',
  too_many_copies:
    'That would add more than 120 past expenses. Choose a later date.',
  import_invalid_file:
    'That file isn’t a Splitwise export. Export your group again, or save the spreadsheet as CSV UTF-8.',
  import_invalid_row:
    'A line in the file can’t be read. Export it from Splitwise again.',
  import_ambiguous_date:
    'The dates in the file could be day first or month first. Choose which.',
  import_total_mismatch:
    'The rows in the file don’t add up to its total. Export it from Splitwise again.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  internal: 'Something went wrong on our side. Please try again.',
  unavailable: 'Hallway is unavailable right now. Try again in a moment.',

  network: 'Can’t reach Hallway. Check your connection and try again.',
  timeout: 'That took too long. Check your connection and try again.',
  storage_full:
    'This wasn’t saved because your phone is out of space. Free some up and try again.',
  photo_missing: 'This photo is no longer on your phone. Add it again.',
  pending_writes:
    'Some of your changes haven’t been sent yet. Let them sync first.',
  unknown: 'Something went wrong. Please try again.',
} as const satisfies Record<ErrorCode, string> & Record<string, string>;
