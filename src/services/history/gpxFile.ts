import XmlBuilder from 'fast-xml-builder';

import { splitIntoSegments } from './dayRoute';
import type { SharedFile } from '../../adapters/SystemUi';
import type { LocationRecord } from '../../db/schema';

/** Also keeps values near 0 out of exponent notation, which GPX forbids. */
const COORDINATE_DECIMAL_COUNT = 7;
const MAX_FILE_STEM_LENGTH = 40;

const xmlBuilder = new XmlBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  format: true,
});

function buildTrackPoint({ lat, lon, recordedAt, address }: LocationRecord): object {
  return {
    '@lat': lat.toFixed(COORDINATE_DECIMAL_COUNT),
    '@lon': lon.toFixed(COORDINATE_DECIMAL_COUNT),
    time: new Date(recordedAt).toISOString(),
    desc: address ?? undefined,
  };
}

/** Keeps only the letters and digits of `trackerName`, so that it cannot form a path. */
function buildFileName(trackerName: string, localDate: string): string {
  const words = trackerName
    .slice(0, MAX_FILE_STEM_LENGTH)
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? ['Tagfinch'];
  return `${[...words, localDate].join('-')}.gpx`;
}

/** Returns a GPX 1.1 track of one day's `records`, oldest first, with a new segment after each gap. */
export function buildGpxFile(
  trackerName: string,
  localDate: string,
  records: LocationRecord[],
): SharedFile {
  const content = xmlBuilder.build({
    '?xml': { '@version': '1.0', '@encoding': 'UTF-8' },
    gpx: {
      '@version': '1.1',
      '@creator': 'Tagfinch',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      trk: {
        name: `${trackerName} ${localDate}`,
        trkseg: splitIntoSegments(records).map((segment) => ({
          trkpt: segment.map(buildTrackPoint),
        })),
      },
    },
  });
  return {
    fileName: buildFileName(trackerName, localDate),
    mimeType: 'application/gpx+xml',
    content,
  };
}
