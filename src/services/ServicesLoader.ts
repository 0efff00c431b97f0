import { createServices, type Services } from './createServices';
import type { Adapters } from '../adapters/Adapters';

/** Creates one set of services per JavaScript runtime, shared by the UI and the location task. */
export class ServicesLoader {
  private servicesPromise: Promise<Services> | null = null;

  constructor(readonly adapters: Adapters) {}

  /** After a rejection, the next call tries again. */
  loadServices(): Promise<Services> {
    this.servicesPromise ??= createServices(this.adapters).catch((error: unknown) => {
      this.servicesPromise = null;
      throw error;
    });
    return this.servicesPromise;
  }
}
