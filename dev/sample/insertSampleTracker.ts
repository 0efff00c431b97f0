import { randomUUID } from 'expo-crypto';

import type { SampleTracker, SampleTrip } from './scenarios';
import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import type { Repositories } from '../../src/db/createRepositories';
import type { Tracker } from '../../src/db/schema';
import { RECORD_PERIOD_MS } from '../../src/services/tracking/recordPolicy';
import { storeRecord } from '../../src/services/tracking/storeRecord';
import type { SimulatedTag } from '../simulator/simulatedTags';
import { townAddresses } from '../town/townAddresses';
import { convertToPosition } from '../town/townLayout';

function insertTrip(
  repositories: Repositories,
  tracker: Tracker,
  { hoursAgo, route, alertKinds = [] }: SampleTrip,
): void {
  const { id: trackerId, batteryPct } = tracker;
  route.forEach((point, index) => {
    const isLast = index === route.length - 1;
    const recordedAt = Math.round(Date.now() - hoursAgo * HOUR_MS + index * RECORD_PERIOD_MS);
    const position = convertToPosition(point);
    const { record, alertDrafts } = storeRecord(repositories, {
      ...position,
      id: randomUUID(),
      trackerId,
      recordedAt,
      source: isLast ? 'disconnect' : index === 0 ? 'connect' : 'periodic',
      accuracyM: 9 + ((index * 7) % 16),
      address: townAddresses.findAddress(position),
      utcOffsetMinutes: -new Date(recordedAt).getTimezoneOffset(),
    });
    repositories.trackers.updateTracker(trackerId, { lastSeenAt: recordedAt });
    const tripAlerts = isLast
      ? alertKinds.map((kind) => ({
          kind,
          trackerId,
          batteryPct,
          recordId: record.id,
          at: recordedAt,
        }))
      : [];
    for (const draft of [...alertDrafts, ...tripAlerts]) {
      repositories.alerts.insertAlert({
        ...draft,
        id: randomUUID(),
        read: hoursAgo > 2 && draft.kind !== 'left_behind',
      });
    }
  });
}

/** Stores `sample` with its areas, records and alerts, and returns the tag that it is paired to. */
export function insertSampleTracker(
  repositories: Repositories,
  sample: SampleTracker,
  index: number,
): SimulatedTag {
  const hardware = {
    hardwareId: `FF:FF:40:00:A0:${10 + index}`,
    serial: `TF-${31_208 + 173 * index}`,
    firmware: '2.4.1',
    batteryPct: sample.columns.batteryPct,
    hasButton: true,
  };
  const tracker = repositories.trackers.insertTracker({
    ...sample.columns,
    ...hardware,
    id: randomUUID(),
    createdAt: Date.now() - 7 * DAY_MS,
  });
  for (const { center, ...area } of sample.areas) {
    repositories.areas.insertArea({
      ...area,
      ...convertToPosition(center),
      id: randomUUID(),
      trackerId: tracker.id,
    });
  }
  for (const trip of sample.trips) insertTrip(repositories, tracker, trip);

  const lastPoint = sample.trips.at(-1)?.route.at(-1);
  return {
    // A tag stays Nearby only while its connects fail.
    hardware: { ...hardware, dropsLinkOn: sample.status === 'nearby' ? 'connect' : null },
    distanceM: 'wandering',
    fixedPosition:
      sample.status === 'out_of_range' && lastPoint ? convertToPosition(lastPoint) : null,
  };
}
