import {
  COLUMN_STREETS,
  convertToGridPoint,
  convertToPosition,
  GRID_RADIUS,
  ROW_STREETS,
  TOWN_NAME,
} from './townLayout';
import type { AddressIndex } from '../../test/fakes/FakeGeocoder';

const HOUSES_PER_BLOCK = 10;

export const townAddresses: AddressIndex = {
  findAddress(position) {
    const { column, row } = convertToGridPoint(position);
    const isOnRow = Math.abs(row - Math.round(row)) <= Math.abs(column - Math.round(column));
    const street = isOnRow
      ? ROW_STREETS[Math.round(row) + GRID_RADIUS]
      : COLUMN_STREETS[Math.round(column) + GRID_RADIUS];
    const houseNumber = Math.round(((isOnRow ? column : row) + GRID_RADIUS) * HOUSES_PER_BLOCK);
    return street ? `${houseNumber} ${street}, ${TOWN_NAME}` : null;
  },

  findPosition(address) {
    const isNamed = (street: string): boolean =>
      address.toLowerCase().includes(street.toLowerCase());
    const houseNumber = Number.parseInt(address, 10);
    const offset = Number.isNaN(houseNumber) ? 0 : houseNumber / HOUSES_PER_BLOCK - GRID_RADIUS;
    if (Math.abs(offset) > GRID_RADIUS) return null;
    const rowIndex = ROW_STREETS.findIndex(isNamed);
    if (rowIndex >= 0) return convertToPosition({ column: offset, row: rowIndex - GRID_RADIUS });
    const columnIndex = COLUMN_STREETS.findIndex(isNamed);
    return columnIndex >= 0
      ? convertToPosition({ column: columnIndex - GRID_RADIUS, row: offset })
      : null;
  },
};
