import { useAction } from './useAction';
import { useServices } from './useServices';
import type { TrackerWithLocation } from '../db/TrackerRepository';

/** Returns a function that opens the phone's maps app with a route to the last location. */
export function useDirections({ name, lastLocation }: TrackerWithLocation): () => void {
  const { systemUi } = useServices().adapters;
  return useAction(() => lastLocation && systemUi.openDirections(lastLocation, name)).runAction;
}
