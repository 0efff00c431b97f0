import type { AlertDetails } from '../../db/AlertRepository';
import { i18n } from '../../i18n/i18n';
import { formatShortLocation } from '../../utils/formatLocation';

export interface AlertText {
  title: string;
  body: string;
}

/** Returns the text of an alert, for both the Inbox and its notification. */
export function formatAlertText({
  kind,
  trackerName,
  areaName,
  location,
}: AlertDetails): AlertText {
  return {
    title: i18n.t(`alerts.titles.${kind}`, { trackerName, areaName: areaName ?? '' }),
    body: location ? formatShortLocation(location) : '',
  };
}
