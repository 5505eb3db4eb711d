import { readGpxRoutes } from '../../domain/routes/readGpxRoutes';
import type { Platform } from '../../platform/platform';
import { createRouteImportStore } from '../../store/routeImportStore';
import { createGpxPicker } from '../gpx/gpxPicker';

/** Reads routes from a GPX file. It outlives the editor, which the PIN lock can unmount behind the picker. */
export function createRouteImportService({ platform }: { platform: Platform }) {
  const store = createRouteImportStore();
  const picker = createGpxPicker(platform, (step) => store.setState({ step }));

  return {
    store,
    abortReading: picker.abortReading,

    /** Asks for a file and reads its routes. Progress and the outcome go to `step`. */
    async importRoutes(): Promise<void> {
      const routes = await picker.pickAndParseFile(readGpxRoutes);
      if (routes) store.setState({ step: { status: 'choosing', routes } });
    },

    closeImport: () => store.setState({ step: null }),
  };
}
