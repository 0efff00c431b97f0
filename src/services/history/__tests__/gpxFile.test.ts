import { buildRecord } from '../../../../test/support/buildRecord';
import { buildGpxFile } from '../gpxFile';

it('writes a GPX 1.1 track with UTC times', () => {
  const { content } = buildGpxFile('Keys', '2027-05-12', [
    buildRecord({ address: '14 Market Street' }),
  ]);

  expect(content).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Tagfinch" xmlns="http://www.topografix.com/GPX/1/1">
  <trk>
    <name>Keys 2027-05-12</name>
    <trkseg>
      <trkpt lat="52.1000000" lon="1.1000000">
        <time>2027-05-12T09:00:00.000Z</time>
        <desc>14 Market Street</desc>
      </trkpt>
    </trkseg>
  </trk>
</gpx>
`);
});

it('starts a new segment after a gap', () => {
  const { content } = buildGpxFile('Keys', '2027-05-12', [
    buildRecord(),
    buildRecord({ minute: 5 }),
    buildRecord({ minute: 90 }),
  ]);

  expect(content.match(/<trkseg>/g)).toHaveLength(2);
});

it('keeps markup in the name as text', () => {
  const { content } = buildGpxFile('</name> & 🔑', '2027-05-12', [buildRecord()]);

  expect(content).toContain('<name>&lt;/name&gt; &amp; 🔑 2027-05-12</name>');
});

it('writes a coordinate near 0 without an exponent', () => {
  expect(buildGpxFile('Keys', '2027-05-12', [buildRecord({ lon: 1e-7 })]).content).toContain(
    'lon="0.0000001"',
  );
});

it.each([
  ['Zoë’s keys', 'Zoë-s-keys-2027-05-12.gpx'],
  ['../../etc', 'etc-2027-05-12.gpx'],
  ['鍵', '鍵-2027-05-12.gpx'],
  ['🔑', 'Tagfinch-2027-05-12.gpx'],
])('names the file of "%s" %s', (trackerName, expectedFileName) => {
  expect(buildGpxFile(trackerName, '2027-05-12', []).fileName).toBe(expectedFileName);
});
