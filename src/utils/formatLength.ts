import { convertLength, type DistanceUnits } from './units';

const LONG_UNITS: Record<DistanceUnits, { symbol: string; size: number }> = {
  m: { symbol: 'km', size: 1000 },
  ft: { symbol: 'mi', size: 5280 },
};

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

/** Returns a length such as "150 m", "2.1 km", "1,640 ft" or "1.3 mi". */
export function formatLength(lengthM: number, units: DistanceUnits): string {
  const length = Math.round(convertLength(lengthM, units));
  const { symbol, size } = LONG_UNITS[units];
  return length < size
    ? `${numberFormat.format(length)} ${units}`
    : `${numberFormat.format(length / size)} ${symbol}`;
}
