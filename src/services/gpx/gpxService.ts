import { findDuplicateWalk } from '../../domain/gpx/findDuplicateWalk';
import { getGpxFileName } from '../../domain/gpx/gpxFileName';
import { type GpxRecording, readGpxRecording } from '../../domain/gpx/gpxRecording';
import { writeGpx } from '../../domain/gpx/writeGpx';
import type { Walk } from '../../domain/walks/walk';
import type { Platform } from '../../platform/platform';
import { createGpxImportStore, type GpxImportStep } from '../../store/gpxImportStore';
import type { WalkService } from '../walkService';
import { createGpxPicker } from './gpxPicker';

type Dependencies = { platform: Platform; walks: WalkService };

const GPX_MIME_TYPE = 'application/gpx+xml';

/** Imports and exports finished walks as GPX files. */
export function createGpxService({ platform, walks }: Dependencies) {
  const store = createGpxImportStore();
  const setStep = (step: GpxImportStep | null) => store.setState({ step });
  const picker = createGpxPicker(platform, setStep);

  /** Adds `recording` to the history. The outcome goes to `step`. */
  async function saveRecording(recording: GpxRecording, { allowsDuplicate = false } = {}): Promise<void> {
    if (store.getState().step?.status === 'saving') return;
    setStep({ status: 'saving' });
    try {
      const existingWalk = findDuplicateWalk(await walks.listWalks(), recording.walk);
      if (existingWalk && !allowsDuplicate) {
        setStep({ status: 'duplicate', recording, existingWalk });
        return;
      }
      await walks.addWalk(recording.walk, recording);
      setStep({ status: 'saved', walk: recording.walk });
    } catch {
      setStep({ status: 'saveFailed', recording });
    }
  }

  return {
    store,
    abortReading: picker.abortReading,
    saveRecording,

    /** Asks for a file and adds its recording to the history. Progress and the outcome go to `step`. */
    async importWalk(): Promise<void> {
      const recording = await picker.pickAndParseFile((xml) =>
        readGpxRecording(xml, () => platform.cryptography.createUuid()),
      );
      if (recording) await saveRecording(recording);
    },

    /** Clears `step`, and cancels the import if its file is still being read. */
    closeImport(): void {
      picker.abortReading();
      setStep(null);
    },

    /** Offers `walk` in the share sheet. `isDamaged` means that the file lacks records that were unreadable. */
    async exportWalk(walk: Walk): Promise<{ isDamaged: boolean }> {
      const { points, marks, isDamaged } = await walks.readWalkContent(walk.id);
      const text = writeGpx(walk.title, points, marks);
      await platform.files.shareTextFile({ name: getGpxFileName(walk), mimeType: GPX_MIME_TYPE, text });
      return { isDamaged };
    },
  };
}
