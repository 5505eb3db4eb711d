import type { Platform } from '../platform/platform';
import { createRecordStorage } from '../storage/recordStorage';
import { createInvalidRecordStore } from '../store/invalidRecordStore';
import { createTextDraftStore } from '../store/textDraftStore';
import { createAccountService } from './account/accountService';
import { createBackupService } from './backup/backupService';
import { createCompassService } from './compassService';
import { createDistressService } from './distress/distressService';
import { createEntitlementService } from './entitlementService';
import { createGpxService } from './gpx/gpxService';
import { createLocationAccessService } from './locationAccessService';
import { createOfflineMapService } from './offlineMaps/offlineMapService';
import { createPhotoService } from './photoService';
import { createPinService } from './pin/pinService';
import { createPlanService } from './plans/planService';
import { createPositionService } from './positionService';
import { createPostcodeService } from './postcodeService';
import { createPurchaseService } from './purchases/purchaseService';
import { createRecordingService } from './recording/recordingService';
import { createReminderService } from './reminders/reminderService';
import { createGuidanceService } from './routes/guidanceService';
import { createRouteImportService } from './routes/routeImportService';
import { createRouteService } from './routes/routeService';
import { createSettingsService } from './settingsService';
import { createWalkService } from './walkService';

/**
 * Builds the stores and services. It has no side effects, because a background start calls it too,
 * with no screen and a locked keychain. Launch work belongs in startup.ts.
 */
export function createServices(platform: Platform) {
  const invalidRecords = createInvalidRecordStore();
  const records = createRecordStorage(platform.storage, (key) =>
    invalidRecords.setState(({ keys }) => ({ keys: new Set(keys).add(key) })),
  );

  // The services that others depend on.
  const settings = createSettingsService({ platform, records });
  const pin = createPinService({ platform, records });
  const locationAccess = createLocationAccessService({ platform });
  const entitlement = createEntitlementService({ platform, records });
  const walks = createWalkService({ platform, records });
  const recording = createRecordingService({ platform, records, locationAccess, walks });
  const plans = createPlanService({ platform, records, entitlement, recording, walks });
  const routes = createRouteService({ records, plans });

  return {
    platform,
    invalidRecords,
    textDrafts: createTextDraftStore(),
    settings,
    pin,
    locationAccess,
    entitlement,
    walks,
    recording,
    plans,
    routes,
    account: createAccountService({ platform, records, settings, entitlement }),
    backup: createBackupService({ platform, records, plans, settings, walks }),
    compass: createCompassService({ platform, pin, plans, recording }),
    distress: createDistressService({ platform }),
    gpx: createGpxService({ platform, walks }),
    guidance: createGuidanceService({ platform, records, recording, routes, settings }),
    offlineMaps: createOfflineMapService({ platform }),
    photos: createPhotoService({ platform, records }),
    position: createPositionService({ platform, recording }),
    postcode: createPostcodeService({ platform }),
    purchases: createPurchaseService({ platform, records, entitlement }),
    reminders: createReminderService({ platform, entitlement, plans, recording, settings }),
    routeImport: createRouteImportService({ platform }),
  };
}

export type Services = ReturnType<typeof createServices>;
