import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { Routes } from './types'

export const Stack = createNativeStackNavigator<Routes>()
