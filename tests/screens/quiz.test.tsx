import { render, screen } from '@testing-library/react-native/pure'
import { Platform } from 'react-native'
import { trigger } from 'react-native-haptic-feedback'
import { expect, test } from 'vitest'
import {
  showSafeArea,
  emit,
  listen,
  openApp,
  playing,
  see,
  tap,
  typeAnswer,
} from './support/app'

const onAndroid = test.runIf(Platform.OS === 'android')

async function startTypedNumbers(): Promise<void> {
  await openApp()
  await tap('Numbers', '1–10,000', 'Type', '10', 'Start')
}

test('a typed Numbers quiz runs to Results', async () => {
  await startTypedNumbers()
  for (let asked = 0; asked < 10; asked++) {
    const { reading } = await listen()
    await typeAnswer(asked === 3 ? '0' : reading)
    await tap('Next')
  }
  await see('Results', '9 / 10', '90%')
  expect(trigger).toHaveBeenCalledWith('notificationWarning')
  await tap('Home')
  await see('1-day streak')
})

test('the answer field is left to the input method, and opens the digit pad', async () => {
  await startTypedNumbers()
  const field = await screen.findByPlaceholderText('Your answer')
  expect(field.props).toMatchObject({ inputMode: 'numeric', autoFocus: true })
  expect(field).not.toHaveProp('value')
  expect(field).not.toHaveProp('maxLength')
  await tap('Full keyboard')
  expect(field).toHaveProp('inputMode', 'text')
})

test('going to the background stops the sound', async () => {
  await startTypedNumbers()
  const asked = await listen()
  await emit('appStateDidChange', { app_state: 'background' })
  expect(playing()).toEqual([])
  await emit('appStateDidChange', { app_state: 'active' })
  expect(playing()).toEqual([])
  await tap('Play again')
  expect(await listen()).toEqual(asked)
})

onAndroid('the back button closes the drawer', async () => {
  await openApp()
  await tap('Menu')
  await see('Settings')
  await emit('hardwareBackPress')
  expect(screen.queryByText('Settings')).toBeNull()
  await see('Word of the day')
})

onAndroid('the back button leaves a quiz, keeping its answers', async () => {
  await startTypedNumbers()
  await typeAnswer((await listen()).reading)
  await tap('Next')
  await listen()
  await emit('hardwareBackPress')
  await see('Answer by')
  expect(playing()).toEqual([])
  await emit('hardwareBackPress')
  await tap('Menu', 'Stats')
  await see('1 of 1 right')
})

onAndroid(
  'a quiz can start again after the system has destroyed the activity',
  async () => {
    await startTypedNumbers()
    await listen()
    const { default: App } = await import('../../App')
    screen.unmount()
    render(<App />)
    await showSafeArea()
    expect(playing()).toEqual([])
    await tap('Start')
    await see('Got it')
  }
)
