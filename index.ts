import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import App from './App';
import { createNativeAdapters } from './src/adapters/native/createNativeAdapters';
import { defineLocationTasks } from './src/adapters/native/location/locationTasks';
import { deleteTemporaryFiles } from './src/adapters/native/temporaryFiles';
import { ServicesLoader } from './src/services/ServicesLoader';

const loader = new ServicesLoader(createNativeAdapters());
const { logger } = loader.adapters;

defineLocationTasks(logger, async (fixes) =>
  (await loader.loadServices()).backgroundTask.processFixes(fixes),
);

// iOS relaunches the app for a Bluetooth event, and the links must be adopted without the UI.
loader.loadServices().catch((error: unknown) => logger.logError('Service startup failed', error));

deleteTemporaryFiles().catch((error: unknown) => logger.logError('Cache cleanup failed', error));

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { loader }));
