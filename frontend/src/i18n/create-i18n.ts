// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import type { i18n } from 'i18next';

import { ENGLISH_RESOURCES } from './resources';

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    defaultNS: 'common',
    resources: { en: ENGLISH_RESOURCES },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
