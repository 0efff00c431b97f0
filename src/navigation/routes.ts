import type { StackScreenProps } from '@react-navigation/stack';

import type { TrackerWithLocation } from '../db/TrackerRepository';

type TrackerParams = { trackerId: string };

type TrackerRoutes = {
  DeviceDetail: TrackerParams;
  EditDevice: TrackerParams;
  FindNearby: TrackerParams;
  History: TrackerParams;
  NotifyMe: TrackerParams;
  Areas: TrackerParams;
  /** Without `areaId` it adds an area, which `isSafe` starts as a safe area. */
  EditArea: TrackerParams & { areaId?: string; isSafe?: boolean };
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
