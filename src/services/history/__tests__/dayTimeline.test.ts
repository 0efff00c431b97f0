import { buildRecord } from '../../../../test/support/buildRecord';
import { buildTimeline } from '../dayTimeline';

function buildReconnects(recordCount: number, stepM = 0) {
  return Array.from({ length: recordCount }, (_, index) =>
    buildRecord({
      minute: index / 2,
      northM: index * stepM,
      source: index % 2 === 0 ? 'connect' : 'disconnect',
    }),
  );
}

it('lists records newest first', () => {
  const rows = buildTimeline([buildRecord({ minute: 0 }), buildRecord({ minute: 5 })], []);

  expect(rows.map(({ key }) => key)).toEqual(['record-5', 'record-0']);
});

it('collapses 60 reconnects in an hour at one position into one row', () => {
  expect(buildTimeline(buildReconnects(120), [])).toMatchObject([
    { kind: 'run', recordCount: 120 },
  ]);
});

it('lists the records of an expanded run below its row', () => {
  const rows = buildTimeline(buildReconnects(4), ['run-record-0']);

  expect(rows.map(({ kind }) => kind)).toEqual(['run', 'record', 'record', 'record', 'record']);
});

it('does not collapse three records', () => {
  expect(buildTimeline(buildReconnects(3), [])).toHaveLength(3);
});

it('does not collapse reconnects at different positions', () => {
  expect(buildTimeline(buildReconnects(4, 100), [])).toHaveLength(4);
});

it('puts a gap row between a disconnect and a connect an hour later', () => {
  const rows = buildTimeline(
    [buildRecord({ source: 'disconnect' }), buildRecord({ minute: 60, source: 'connect' })],
    [],
  );

  expect(rows[1]).toMatchObject({ kind: 'gap', durationMs: 3_600_000 });
});

it('does not hide a 10 h absence inside a run', () => {
  const records = [...buildReconnects(4), buildRecord({ minute: 600, source: 'connect' })];

  expect(buildTimeline(records, []).map(({ kind }) => kind)).toEqual(['record', 'gap', 'run']);
});
