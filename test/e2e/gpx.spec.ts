import { expect } from '@playwright/test';
import { buildGpx, buildTrackElement } from '../support/fixtures/gpxDocuments';
import { test } from './support/appDriver';
import { downloadFile } from './support/fileSteps';
import { importGpxFile } from './support/gpxSteps';

const TITLE = `Tom & Jo's <3 / "Pike"`;
const WAYPOINT = '<wpt lat="54.565" lon="-3.17"><name>Broken stile</name></wpt>';

test('a deleted walk is restored by importing its export', async ({ app }) => {
  await importGpxFile(app, buildGpx(WAYPOINT + buildTrackElement({ name: `<![CDATA[${TITLE}]]>` })));
  await app.pressButton('Open walk');
  await app.pressButton('More');
  const exportedXml = String(await downloadFile(app, /^Export GPX/));
  await app.pressButton('More');
  await app.pressButton('Delete walk');
  await app.waitForText('Delete this walk?');
  await app.pressButton('Delete walk');

  await importGpxFile(app, exportedXml);
  await app.waitForText('Added to your history');
  await app.pressButton('Open walk');

  await expect(app.getByLabel(/^Highest.*: 200\sm$/)).toBeVisible();
  await app.waitForText(TITLE);
  await app.waitForText('Broken stile');
});
