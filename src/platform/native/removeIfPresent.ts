import type { Directory, File } from 'expo-file-system';

/** `entry.delete()` alone throws when `entry` does not exist. */
export function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
