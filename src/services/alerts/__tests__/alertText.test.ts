import { alerts } from '../../../db/schema';
import { formatAlertText, formatNotificationText, type AlertContent } from '../alertText';

const WITH_ADDRESS = { lat: 52.1, lon: 1.1, address: '14 Market Street, Alderport' };
const WITHOUT_ADDRESS = { ...WITH_ADDRESS, address: null };

function buildAlert(overrides: Partial<AlertContent>): AlertContent {
  return {
    kind: 'left_behind',
    trackerName: 'Keys',
    areaName: null,
    batteryPct: null,
    location: null,
    ...overrides,
  };
}

describe('formatAlertText', () => {
  it('uses the short address as the body', () => {
    const text = formatAlertText(
      buildAlert({ kind: 'left', areaName: 'Home', location: WITH_ADDRESS }),
    );

    expect(text).toEqual({ title: 'Keys left Home', body: '14 Market Street' });
  });

  it('shows coordinates while the address is missing', () => {
    expect(formatAlertText(buildAlert({ location: WITHOUT_ADDRESS })).body).toBe(
      '52.10000, 1.10000',
    );
  });

  it.each([
    [12, '12% left'],
    [0, '0% left'],
  ])('shows a batteryPct of %d', (batteryPct, expectedBody) => {
    expect(formatAlertText(buildAlert({ kind: 'low_battery', batteryPct })).body).toBe(
      expectedBody,
    );
  });

  it.each(alerts.kind.enumValues)('gives kind %s a phrase when it has no record', (kind) => {
    expect(formatAlertText(buildAlert({ kind })).body).toMatch(/^[A-Z][a-z]*( [a-z]+)+$/);
  });

  it.each(['<b>Tom & "Jo"</b>', '$t(alerts.batteryLeft)', '{{areaName}}', "$& $' $1", 'مفاتيح 🔑'])(
    'keeps the trackerName %s as text',
    (trackerName) => {
      const { title } = formatAlertText(
        buildAlert({ kind: 'left', trackerName, areaName: 'Home' }),
      );

      expect(title).toBe(`${trackerName} left Home`);
    },
  );
});

describe('formatNotificationText', () => {
  it('uses a known address', () => {
    expect(formatNotificationText(buildAlert({ location: WITH_ADDRESS })).body).toBe(
      '14 Market Street',
    );
  });

  it('uses a phrase instead of coordinates', () => {
    expect(formatNotificationText(buildAlert({ location: WITHOUT_ADDRESS })).body).toBe(
      'Tap to see where you last had it',
    );
  });
});
