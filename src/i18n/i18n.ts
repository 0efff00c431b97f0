import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { alerts } from './en/alerts';
import { areas } from './en/areas';
import { common } from './en/common';
import { devices } from './en/devices';
import { history } from './en/history';
import { inbox } from './en/inbox';
import { nearby } from './en/nearby';
import { notify } from './en/notify';
import { onboarding } from './en/onboarding';
import { settings } from './en/settings';
import { system } from './en/system';

const translation = {
  alerts,
  areas,
  common,
  devices,
  history,
  inbox,
  nearby,
  notify,
  onboarding,
  settings,
  system,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Text is never rendered as HTML, so escaping would show entities in the user's names.
  interpolation: { escapeValue: false },
});
