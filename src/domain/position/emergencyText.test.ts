import { PARIS } from '../../../test/support/fixtures/coordinates';
import { buildSummitPosition } from '../../../test/support/fixtures/fixes';
import { METRIC_UNITS } from '../../../test/support/fixtures/units';
import { buildEmergencyMessage, buildSpokenPosition } from './emergencyText';

const UNRELIABLE_POSITION = buildSummitPosition({ hAccM: 120 }, 600);

describe('buildEmergencyMessage', () => {
  test('names the service and the position, then asks for the problem', () => {
    expect(buildEmergencyMessage(buildSummitPosition(), METRIC_UNITS)).toBe(
      'Police, mountain rescue. Grid ref NY 215 072. GPS 54.45412, -3.21167, within 8 m. What happened and how many of us: ',
    );
  });

  test('marks an old, poor fix', () => {
    expect(buildEmergencyMessage(UNRELIABLE_POSITION, METRIC_UNITS)).toContain(
      'within 120 m. Old, poor fix, 10 min ago.',
    );
  });

  test('omits the grid reference outside Great Britain', () => {
    expect(buildEmergencyMessage(buildSummitPosition(PARIS), METRIC_UNITS)).toContain(
      'rescue. GPS 48.85660, 2.35220',
    );
  });

  test('says when there is no position', () => {
    expect(buildEmergencyMessage(null, METRIC_UNITS)).toContain('No GPS position');
  });

  test('uses only characters of the 7-bit SMS alphabet', () => {
    expect(buildEmergencyMessage(UNRELIABLE_POSITION, METRIC_UNITS)).toMatch(/^[\w .,:-]+$/);
  });
});

describe('buildSpokenPosition', () => {
  test('spells the grid reference digit by digit', () => {
    expect(buildSpokenPosition(buildSummitPosition(), METRIC_UNITS)).toBe(
      'My grid reference is November Yankee, two one five, zero seven two.\nIt’s accurate to 8 m.',
    );
  });

  test('gives degrees outside Great Britain', () => {
    expect(buildSpokenPosition(buildSummitPosition(PARIS), METRIC_UNITS)).toContain(
      'My latitude and longitude are 48.85660, 2.35220.',
    );
  });

  test('says that a fix is poor and old', () => {
    expect(buildSpokenPosition(UNRELIABLE_POSITION, METRIC_UNITS)).toContain(
      'It’s a poor fix and could be 120 m out.\nThat’s where I was 10 min ago.',
    );
  });
});
