import { findDuplicateWalk } from '../domain/gpx/findDuplicateWalk';
import { GpxError } from '../domain/gpx/gpxError';
import { getGpxFileName } from '../domain/gpx/gpxFileName';
import { type GpxRecording, readGpxRecording } from '../domain/gpx/gpxRecording';
import { writeGpx } from '../domain/gpx/writeGpx';
import type { Walk } from '../domain/walks/walk';
import type { PickedFile } from '../platform/files';
import type { Platform } from '../platform/platform';
import { createGpxImportStore, type GpxImportStep } from '../store/gpxImportStore';
import { readGpxText } from './readGpxText';
import { runTaskAsync } from './runTaskAsync';
import type { WalkService } from './walkService';

type Dependencies = { platform: Platform; walks: WalkService };

const GPX_MIME_TYPE = 'application/gpx+xml';

export function createGpxService({ platform, walks }: Dependencies) {
  const store = createGpxImportStore();
  /** Aborts the import whose file is being picked or read. */
  let readController: AbortController | null = null;

  const setStep = (step: GpxImportStep | null) => store.setState({ step });

  async function readRecording(file: PickedFile, signal: AbortSignal): Promise<GpxRecording> {
    const onProgress = (fraction: number) => setStep({ status: 'reading', fileName: file.name, fraction });
    onProgress(0);
    const task = readGpxRecording(await readGpxText(file), () => platform.cryptography.createUuid());
    return runTaskAsync(task, { signal, onProgress });
  }

  /** Resolves to null if the walker cancels or the file is rejected. */
  async function pickRecording(signal: AbortSignal): Promise<GpxRecording | null> {
    try {
      const file = await platform.files.pickFile();
      return file && (await readRecording(file, signal));
    } catch (error) {
      if (signal.aborted) return null;
      setStep({
        status: 'rejected',
        problem: error instanceof GpxError ? error.problem : { code: 'unreadable' },
      });
      return null;
    }
  }

  /** Adds `recording` to the history. The outcome goes to `step`. */
  async function saveRecording(recording: GpxRecording, { allowsDuplicate = false } = {}): Promise<void> {
    if (store.getState().step?.status === 'saving') return;
    setStep({ status: 'saving' });
    try {
      const existingWalk = findDuplicateWalk(await walks.listWalks(), recording.walk);
      if (existingWalk && !allowsDuplicate) return setStep({ status: 'duplicate', recording, existingWalk });
      await walks.addWalk(recording.walk, recording);
      setStep({ status: 'saved', walk: recording.walk });
    } catch {
      setStep({ status: 'saveFailed', recording });
    }
  }

  function abortReading(): void {
    readController?.abort();
    readController = null;
  }

  return {
    store,
    abortReading,
    saveRecording,

    /** Asks for a file and adds its recording to the history. Progress and the outcome go to `step`. */
    async importWalk(): Promise<void> {
      // The native picker rejects a second request, such as a double tap makes.
      if (readController) return;
      readController = new AbortController();
      const { signal } = readController;
      const recording = await pickRecording(signal);
      if (signal.aborted) return;
      readController = null;
      if (recording) await saveRecording(recording);
    },

    /** Clears `step`, and cancels the import if its file is still being read. */
    closeImport(): void {
      abortReading();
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
