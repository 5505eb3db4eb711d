import type { Fact } from '../../components/shared/FactList';
import type { BackupProblem } from '../../domain/backup/backupError';
import type { BackupReport, ItemCounts, RestoreReport } from '../../domain/backup/backupReport';
import { MAX_PART_SIZE_BYTES } from '../../domain/backup/zipFormat';
import { formatCount, formatCounts, formatFileSize } from '../../domain/format';
import type { BackupPhase, RestoreOutcome } from '../../store/backupStore';

type SheetText = { title: string; message: string };

const MAX_LISTED_TITLE_COUNT = 5;

export const BACKUP_FACTS: Fact[] = [
  {
    icon: 'add-circle-outline',
    title: 'Restoring only adds',
    message: 'What’s already here is kept as it is, so it’s safe to do twice.',
  },
  {
    icon: 'key-outline',
    title: 'PIN and Plus aren’t included',
    message: 'On a new phone, set a PIN again and use Restore purchases.',
  },
  {
    icon: 'lock-open-outline',
    tone: 'warning',
    title: 'The file isn’t locked',
    message: 'Anyone who has it can see your routes, photos and contacts.',
  },
];

export const PHASE_TEXT: Record<BackupPhase, SheetText> = {
  writing: {
    title: 'Making your backup',
    message: 'Keep Fellmark open. With lots of photos, this can take a while.',
  },
  checking: {
    title: 'Checking your backup',
    message: 'Nothing on this phone changes until the whole file has passed.',
  },
  restoring: {
    title: 'Restoring your logbook',
    message: 'If you stop, restore the same file later to carry on.',
  },
};

export const PROBLEM_TEXT: Record<BackupProblem, SheetText> = {
  notBackup: {
    title: 'This isn’t a Fellmark backup',
    message: 'Look for a zip file whose name starts “Fellmark”. GPX files are imported from History.',
  },
  truncated: {
    title: 'This backup is incomplete',
    message: 'The end of the file is missing. Download or copy it again, and let it finish.',
  },
  damaged: {
    title: 'This backup is damaged',
    message:
      'Part of it is missing or has changed since it was made. Try another copy, or make a new backup.',
  },
  newerVersion: {
    title: 'Update Fellmark first',
    message: 'This backup was made by a newer version of Fellmark. Update the app, then restore it.',
  },
  tooLarge: {
    title: 'Part of this file is too large',
    message: `No photo or walk in a Fellmark backup is over ${formatFileSize(MAX_PART_SIZE_BYTES)}. Try the original file.`,
  },
  unreadable: {
    title: 'Couldn’t open this file',
    message: 'If it’s kept in the cloud, download it to this phone first.',
  },
};

export function formatItemCounts({ walkCount, photoCount, planCount }: ItemCounts): string {
  return formatCounts({ walk: walkCount, photo: photoCount, plan: planCount });
}

/** Returns an empty string when the backup is complete. */
export function describeOmissions({ unreadable, incompleteTitles }: BackupReport): string {
  const unreadableItems = formatItemCounts(unreadable);
  const titles = incompleteTitles
    .slice(0, MAX_LISTED_TITLE_COUNT)
    .map((title) => `“${title}”`)
    .join(', ');
  const unlistedCount = incompleteTitles.length - MAX_LISTED_TITLE_COUNT;
  const unlistedText = unlistedCount > 0 ? ` and ${formatCount(unlistedCount, 'other')}` : '';
  return [
    unreadableItems && `It leaves out ${unreadableItems}.`,
    titles && `It has only part of ${titles}${unlistedText}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeRestore(outcome: RestoreOutcome, report: RestoreReport): SheetText {
  if (outcome === 'cancelled') {
    return { title: 'Restore stopped', message: 'Restore the same file again to add the rest.' };
  }
  if (outcome === 'failed') {
    return {
      title: 'Couldn’t finish restoring',
      message:
        'Check that your phone has free space and can still open the file, then restore it again to add the rest.',
    };
  }
  const existingItems = formatItemCounts(report.existing);
  const settingsText = report.areSettingsRestored
    ? 'Your units and theme are back too.'
    : 'This phone kept its own units and theme.';
  const hasChanges = formatItemCounts(report.added) !== '' || report.areSettingsRestored;
  return {
    title: hasChanges ? 'Backup restored' : 'Nothing new to add',
    message: existingItems ? `You already had ${existingItems}. ${settingsText}` : settingsText,
  };
}
