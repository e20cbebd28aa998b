import i18next from 'i18next'
import { initReactI18next } from 'react-i18next'
import { useSettings } from '@/features/settings/settingsStore'
import type { Language } from '@/types/language'
import { resolveLanguage } from './languages'
import en from './locales/en.json'
import ja from './locales/ja.json'
import ko from './locales/ko.json'
import zhHant from './locales/zh-Hant.json'

// No text uses plural keys: Hermes has no Intl.PluralRules to choose among them.
const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  ja: { translation: ja },
  ko: { translation: ko },
  zh_Hant: { translation: zhHant },
}

void i18next.use(initReactI18next).init({
  resources,
  lng: resolveLanguage(useSettings.getState().uiLanguage),
  load: 'currentOnly',
  fallbackLng: false,
  initAsync: false,
  interpolation: { escapeValue: false },
})

useSettings.subscribe(({ uiLanguage }, previous) => {
  if (uiLanguage !== previous.uiLanguage) {
    void i18next.changeLanguage(resolveLanguage(uiLanguage))
  }
})
