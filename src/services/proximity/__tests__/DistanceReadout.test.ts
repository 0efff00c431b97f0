import { DistanceReadout } from '../DistanceReadout';

/** Returns the shown value after each reading. Readings are 500 ms apart. */
function replayReadings(rssiValuesDbm: number[]) {
  const readout = new DistanceReadout('m');
  return rssiValuesDbm.map((rssiDbm, index) => readout.addReading({ atMs: index * 500, rssiDbm }));
}

it('shows the first reading at once', () => {
  expect(replayReadings([-69])[0].distance).toBe(3);
});

it('averages the RSSI values of the last 5 readings', () => {
  const values = replayReadings([-30, -60, -65, -70, -75, -80]);

  expect(values.at(-1)).toEqual({ averageRssiDbm: -70, distance: 4 });
});

it.each([
  { changeDb: 3.8, rssiDbm: -89, expectedM: 4 },
  { changeDb: 4, rssiDbm: -90, expectedM: 6 },
])('shows $expectedM m right after the average falls by $changeDb dB', ({ rssiDbm, expectedM }) => {
  expect(replayReadings([...Array(5).fill(-70), rssiDbm]).at(-1)?.distance).toBe(expectedM);
});

it('holds its value while the signal oscillates around a rounding boundary', () => {
  const values = replayReadings(Array(20).fill([-67, -73]).flat());

  expect(new Set(values.slice(4).map(({ distance }) => distance))).toEqual(new Set([3]));
});

it.each([
  [-59, 1],
  [-69, 3],
  [-71, 4],
  [-73, 5],
  [-82, 15],
  [-95, 65],
  [-96, 'weak'],
])(
  'settles on the value of the formula: a constant %i dBm shows %s',
  (rssiDbm, expectedDistance) => {
    const finalDistances = [-20, -2, 2, 20].map(
      (offsetDb) =>
        replayReadings([...Array(10).fill(rssiDbm + offsetDb), ...Array(11).fill(rssiDbm)]).at(-1)
          ?.distance,
    );

    expect(finalDistances).toEqual(Array(4).fill(expectedDistance));
  },
);
