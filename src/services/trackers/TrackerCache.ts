import type { Tracker } from '../../db/schema';
import type { ServiceContext } from '../runtime/ServiceContext';

/** The tracker rows in memory, so that an advertisement causes no query. */
export class TrackerCache {
  private trackers: Tracker[] | null = null;

  constructor(private readonly context: ServiceContext) {}

  subscribeToEvents(): void {
    this.context.events.addListener('dataChanged', (resources) => {
      if (resources.includes('trackers')) this.trackers = null;
    });
  }

  listTrackers(): Tracker[] {
    this.trackers ??= this.context.repositories.trackers.listTrackers();
    return this.trackers;
  }

  findById(id: string): Tracker | undefined {
    return this.listTrackers().find((tracker) => tracker.id === id);
  }

  findByHardwareId(hardwareId: string): Tracker | undefined {
    return this.listTrackers().find((tracker) => tracker.hardwareId === hardwareId);
  }
}
