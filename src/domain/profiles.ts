import type { Profile } from './records';

/** Whether the server was restored from a backup between the two sign-ins. */
export function isServerRestored(stored: Profile, signedIn: Profile): boolean {
  return (
    stored.congregation.id === signedIn.congregation.id &&
    stored.congregation.syncEpoch !== signedIn.congregation.syncEpoch
  );
}

/** A member who joined after a restored backup was taken is invited again, under a new id. */
export function isSameMember(stored: Profile, signedIn: Profile): boolean {
  return (
    stored.member.id === signedIn.member.id ||
    (isServerRestored(stored, signedIn) && stored.member.email === signedIn.member.email)
  );
}
