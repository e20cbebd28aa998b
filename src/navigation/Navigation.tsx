import { DefaultTheme, NavigationContainer } from '@react-navigation/native'
import { type ComponentType, type ReactElement, useMemo } from 'react'
import BootSplash from 'react-native-bootsplash'
import { usePalette } from '@/components/theme'
import HomeScreen from '@/screens/HomeScreen'
import { lazyScreens } from './lazyScreens'
import { navigator } from './navigator'
import { Stack } from './stack'
import type { Routes } from './types'

export function Navigation(): ReactElement {
  const { ground } = usePalette()
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: ground },
    }),
    [ground]
  )
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => void BootSplash.hide()}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {Object.entries(lazyScreens).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  )
}
