import type { StoreApi } from 'zustand/vanilla';

import { DeadlineScheduler } from './DeadlineScheduler';
import { EventBus } from './EventBus';
import { TaskRunner } from './TaskRunner';
import type { Adapters } from '../../adapters/Adapters';
import { createRepositories, type Repositories } from '../../db/createRepositories';
import { openDatabase } from '../../db/openDatabase';
import { createPhoneStore, type PhoneState } from '../../store/phoneStore';
import { createTrackerStore, type TrackerState } from '../../store/trackerStore';

/** The dependencies that all services share. */
export interface ServiceContext {
  adapters: Adapters;
  events: EventBus;
  phoneStore: StoreApi<PhoneState>;
  repositories: Repositories;
  scheduler: DeadlineScheduler;
  tasks: TaskRunner;
  trackerStore: StoreApi<TrackerState>;
}

export async function createServiceContext(adapters: Adapters): Promise<ServiceContext> {
  const database = await openDatabase(await adapters.openSqliteConnection());
  const permissions = await adapters.permissions.getPermissions();
  const tasks = new TaskRunner(adapters.logger);
  return {
    adapters,
    events: new EventBus(tasks),
    phoneStore: createPhoneStore(adapters.lifecycle.getAppState(), permissions),
    repositories: createRepositories(database),
    scheduler: new DeadlineScheduler(adapters.clock, tasks),
    tasks,
    trackerStore: createTrackerStore(),
  };
}
