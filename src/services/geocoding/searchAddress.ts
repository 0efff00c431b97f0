import { GEOCODER_TIMEOUT_MS } from './AddressResolver';
import type { Position } from '../../utils/geo';
import type { Result } from '../../utils/result';
import type { ServiceContext } from '../runtime/ServiceContext';

export type AddressSearchErrorCode = 'query_empty' | 'not_found' | 'search_failed';

/** Returns the position of the address that the user typed. */
export async function searchAddress(
  { adapters, scheduler }: ServiceContext,
  query: string,
): Promise<Result<Position, AddressSearchErrorCode>> {
  const address = query.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (address === '') return { ok: false, code: 'query_empty' };
  const result = await scheduler.applyTimeout(
    adapters.geocoder.findPosition(address),
    GEOCODER_TIMEOUT_MS,
    { status: 'failed' },
  );
  if (result.status === 'found') return { ok: true, value: result.value };
  return { ok: false, code: result.status === 'empty' ? 'not_found' : 'search_failed' };
}
