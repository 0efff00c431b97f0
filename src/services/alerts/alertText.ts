import type { AlertDetails } from '../../db/AlertRepository';
import { i18n } from '../../i18n/i18n';
import { formatShortLocation } from '../../utils/formatLocation';

export type AlertContent = Pick<
  AlertDetails,
  'kind' | 'trackerName' | 'areaName' | 'batteryPct' | 'location'
>;

interface AlertText {
  title: string;
  body: string;
}

function formatAlertBody({ kind, batteryPct, location }: AlertContent): string {
  if (kind === 'low_battery' && batteryPct !== null)
    return i18n.t('alerts.batteryLeft', { batteryPct });
  const locationText = location ? formatShortLocation(location) : '';
  return locationText || i18n.t(`alerts.defaultBodies.${kind}`);
}

/** Returns the text of an alert in the Inbox. `body` is never empty. */
export function formatAlertText(alert: AlertContent): AlertText {
  const { kind, trackerName, areaName } = alert;
  return {
    title: i18n.t(`alerts.titles.${kind}`, { trackerName, areaName: areaName ?? '' }),
    body: formatAlertBody(alert),
  };
}

/** Omits coordinates, because a shown notification is not updated when the address arrives. */
export function formatNotificationText(alert: AlertContent): AlertText {
  return formatAlertText(alert.location?.address ? alert : { ...alert, location: null });
}
