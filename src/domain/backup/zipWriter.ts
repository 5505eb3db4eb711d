import { deflateSync, Zip, ZipPassThrough } from 'fflate';
import type { IncrementalTask } from '../incrementalTask';
import { type Bytes, DEFLATE_METHOD, pushSlices } from './zipFormat';

/** Zip retains every entry until the end. ZipDeflate would keep its buffers with it, so this one has none. */
class SingleChunkDeflate extends ZipPassThrough {
  override compression = DEFLATE_METHOD;

  protected override process(chunk: Bytes): void {
    this.ondata(null, deflateSync(chunk, { level: 3 }), true);
  }
}

/** Streams a zip file to `appendBytes`. fflate changes to Zip64 past 65,535 entries or 4 GB. */
export function createZipWriter(appendBytes: (bytes: Bytes) => void) {
  let sizeBytes = 0;
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    appendBytes(bytes);
    sizeBytes += bytes.length;
  });

  return {
    addCompressedEntry(name: string, bytes: Uint8Array): void {
      const entry = new SingleChunkDeflate(name);
      zip.add(entry);
      entry.push(bytes, true);
    },

    /** Adds data that is compressed already, such as a photo. */
    addStoredEntry(name: string, bytes: Bytes): IncrementalTask<void> {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      return pushSlices(entry, bytes);
    },

    /** Writes the central directory, and returns the size of the file in bytes. */
    endFile(): number {
      zip.end();
      return sizeBytes;
    },
  };
}

export type ZipWriter = ReturnType<typeof createZipWriter>;
