// Hermes has no Intl.PluralRules, which i18next needs for `count`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { answers } from './en/answers';
import { appSearch } from './en/app-search';
import { appearance } from './en/appearance';
import { backup } from './en/backup';
import { common } from './en/common';
import { crash } from './en/crash';
import { integrations } from './en/integrations';
import { onboarding } from './en/onboarding';
import { search } from './en/search';
import { settings } from './en/settings';
import { shortcuts } from './en/shortcuts';
import { sources } from './en/sources';
import { unlock } from './en/unlock';

const translation = {
  answers,
  appSearch,
  appearance,
  backup,
  common,
  crash,
  integrations,
  onboarding,
  search,
  settings,
  shortcuts,
  sources,
  unlock,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
