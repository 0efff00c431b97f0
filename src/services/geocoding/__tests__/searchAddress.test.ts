import { createTestPhone, MILL_AVENUE, type TestPhone } from '../../../../test/support/testPhone';
import { advanceUntilSettled, startServices } from '../../../../test/support/testServices';
import { searchAddress } from '../searchAddress';

async function runSearch(phone: TestPhone, query: string) {
  return advanceUntilSettled(phone, searchAddress(await startServices(phone), query));
}

it.each([
  ['  Mill \n Avenue ', { ok: true, value: MILL_AVENUE }],
  [' \t', { ok: false, code: 'query_empty' }],
  ['Atlantis', { ok: false, code: 'not_found' }],
])('answers the query %j with %j', async (query, expectedResult) => {
  expect(await runSearch(await createTestPhone(), query)).toEqual(expectedResult);
});

it('reports search_failed while offline', async () => {
  const phone = await createTestPhone();
  phone.network.isOnline = false;

  expect(await runSearch(phone, 'Mill Avenue')).toEqual({ ok: false, code: 'search_failed' });
});

it('reports search_failed when the geocoder never answers', async () => {
  const phone = await createTestPhone();
  phone.geocoder.isUnresponsive = true;

  expect(await runSearch(phone, 'Mill Avenue')).toEqual({ ok: false, code: 'search_failed' });
});
