import type { StackScreenProps } from '@react-navigation/stack';

import type { Area } from '../db/schema';
import type { TrackerWithLocation } from '../db/TrackerRepository';

type TrackerParams = { trackerId: string };

type TrackerRoutes = {
  DeviceDetail: TrackerParams;
  EditDevice: TrackerParams;
  FindNearby: TrackerParams;
  History: TrackerParams;
  NotifyMe: TrackerParams;
  Areas: TrackerParams;
  /** `area` holds the form's initial values. Without it, the screen adds an area. */
  EditArea: TrackerParams & { area?: Area; startsSafe?: boolean };
};

export type Routes = TrackerRoutes & {
  Onboarding: undefined;
  DeviceList: undefined;
  AddDevice: undefined;
  NameDevice: { hardwareId: string };
  Alerts: undefined;
  Settings: undefined;
  About: { topic: 'accuracy' | 'data' };
};

export type TrackerRouteName = keyof TrackerRoutes;
export type ScreenProps<Name extends keyof Routes> = StackScreenProps<Routes, Name>;
export type TrackerScreenProps<Name extends TrackerRouteName> = ScreenProps<Name> & {
  tracker: TrackerWithLocation;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
