/** Mounted while an active user with a profile is signed in. */
export function LiveConnection(): null {
  return null;
}
