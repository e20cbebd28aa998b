import { progressOpened } from '@/startUp'
import '@/i18n'
import { type ReactElement, useEffect, useMemo, useState } from 'react'
import { StatusBar, useColorScheme } from 'react-native'
import { SchemeContext } from '@/components/theme'
import { useSettings } from '@/features/settings/settingsStore'
import { LanguageContext, resolveLanguage } from '@/i18n/languages'
import { Navigation } from '@/navigation/Navigation'
import { RouteGuard } from '@/navigation/RouteGuard'
import { dressSystem } from '@/services/appearance'
import { AudioOutlet } from '@/services/audio'

export default function App(): ReactElement | null {
  const [isOpen, setOpen] = useState(false)
  useEffect(() => void progressOpened.then(() => setOpen(true)), [])

  const theme = useSettings((settings) => settings.theme)
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const scheme = theme === 'system' ? deviceScheme : theme
  const uiLanguage = useSettings((settings) => settings.uiLanguage)
  const language = useMemo(() => resolveLanguage(uiLanguage), [uiLanguage])
  useEffect(
    () => dressSystem({ theme, scheme, language }),
    [theme, scheme, language]
  )

  // The splash stays up until the stored theme and language are known.
  if (!isOpen) return null
  return (
    <SchemeContext value={scheme}>
      <LanguageContext value={language}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        <RouteGuard>
          <Navigation />
        </RouteGuard>
        <AudioOutlet />
      </LanguageContext>
    </SchemeContext>
  )
}
