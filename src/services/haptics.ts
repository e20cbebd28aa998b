import { trigger } from 'react-native-haptic-feedback'

/** A light tap for a verdict. It follows the phone's own haptics setting. */
export function tapFeedback(verdict: 'right' | 'wrong'): void {
  trigger(verdict === 'right' ? 'notificationSuccess' : 'notificationWarning')
}
