import { writeGpx } from '../../../src/domain/gpx/writeGpx';
import { processFixes } from '../../../src/domain/track';
import { RECORDING_GPX } from '../../support/fixtures/gpxDocuments';
import { simulateWalk } from '../../support/simulator/simulateWalk';
import type { AppDriver } from '../support/appDriver';
import { importGpxFile } from '../support/gpxSteps';
import type { Scenes } from '../support/scenes';

const LONG_TITLE = 'Ben Nevis by the Càrn Mòr Dearg Arête from the North Face car park';

const buildMountainGpx = () =>
  writeGpx(LONG_TITLE, processFixes(simulateWalk({ scenario: 'mountain' }).fixes), []);

async function importAndWaitForText(app: AppDriver, xml: string, expectedText: string) {
  await importGpxFile(app, xml);
  await app.waitForText(expectedText);
}

export const scenes: Scenes = {
  'gpx-import-progress': async (app) => {
    await app.pressButton('History');
    // A real import would finish between the screenshots of this scene.
    await app.page.evaluate(
      (fileName) =>
        fellmarkDev.services.gpx.store.setState({ step: { status: 'reading', fileName, fraction: 0.62 } }),
      `${LONG_TITLE}.gpx`,
    );
    await app.waitForText('62%');
  },
  'gpx-import-saved': (app) => importAndWaitForText(app, buildMountainGpx(), 'Added to your history'),
  'gpx-import-duplicate': async (app) => {
    await importGpxFile(app, RECORDING_GPX);
    await app.pressButton('Done');
    await importAndWaitForText(app, RECORDING_GPX, 'You already have this walk');
  },
  'gpx-import-damaged': (app) =>
    importAndWaitForText(app, RECORDING_GPX.replace('54.560000', '54,56'), 'This file is damaged'),
  'gpx-export-failed': async (app) => {
    await importGpxFile(app, RECORDING_GPX);
    await app.pressButton('Open walk');
    await app.pressButton('More');
    await app.runDevAction('Storage', 'Unreadable');
    await app.pressButton(/^Export GPX/);
    await app.waitForText(/^Couldn’t export this walk/);
  },
};
