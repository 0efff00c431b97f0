import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { del, get, set } from 'idb-keyval';

import type { PhotoPickResult } from '../../src/adapters/PhotoPicker';
import { openSqlJsConnection } from '../../test/fakes/SqlJsConnection';
import type { HostDatabase, SimulatorHost } from '../SimulatorHost';
import PreviewMap from './PreviewMap';

const DATABASE_KEY = 'database';
const PHOTO_SIZE_PX = 256;

async function openDatabase({ isReset }: { isReset: boolean }): Promise<HostDatabase> {
  if (isReset) await del(DATABASE_KEY);
  const connection = await openSqlJsConnection(await get<Uint8Array>(DATABASE_KEY));
  return {
    connection,
    saveChanges: async () => {
      // An export resets this counter.
      const changeCount = connection.queryRows('SELECT total_changes()')[0]?.[0];
      if (changeCount !== 0) await set(DATABASE_KEY, connection.exportBytes());
    },
  };
}

/** Crops the centre, as the browser has no crop screen, and returns a data URI that survives a reload. */
async function pickPhoto(): Promise<PhotoPickResult> {
  const [asset] = (await launchImageLibraryAsync()).assets ?? [];
  if (!asset) return { ok: false, code: 'cancelled' };
  const side = Math.min(asset.width, asset.height);
  const image = await ImageManipulator.manipulate(asset.uri)
    .crop({
      originX: (asset.width - side) / 2,
      originY: (asset.height - side) / 2,
      width: side,
      height: side,
    })
    .resize({ width: PHOTO_SIZE_PX })
    .renderAsync();
  const { base64 } = await image.saveAsync({ base64: true });
  return { ok: true, value: `data:image/jpeg;base64,${base64}` };
}

/** Removes the query from the address, so that a reload keeps the user's changes. */
function takeScenarioName(): string | null {
  const scenarioName = new URLSearchParams(location.search).get('scenario');
  history.replaceState(null, '', location.pathname);
  return scenarioName;
}

export const host: SimulatorHost = {
  mapRenderer: PreviewMap,
  photoPicker: { pickPhoto },
  openDatabase,
  takeScenarioName,
};
