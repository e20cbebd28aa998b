import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import { type ReactElement, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'
import { themed } from '@/components/theme'
import type { StoreOutcome } from '../hooks/useStoreActions'

const successes: StoreOutcome[] = ['purchased', 'restored', 'ok']

type ToastProps = { outcome: StoreOutcome }

/** Floats just above the screen's footer, which keeps it clear of the keyboard. */
export function Toast({ outcome }: ToastProps): ReactElement {
  const styles = useStyles()
  const message = useTranslation().t(`store.toast.${outcome}`)
  const isSuccess = successes.includes(outcome)
  const tone = isSuccess ? 'right' : 'caution'
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(message),
    [message]
  )
  return (
    <View role="alert" style={[styles.toast, styles[tone]]}>
      <Icon of={isSuccess ? CircleCheck : Info} tone={tone} />
      <Label bold tone={tone} style={styles.message}>
        {message}
      </Label>
    </View>
  )
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      bottom: '100%',
      left: 16,
      right: 16,
      marginBottom: 12,
      padding: 12,
      gap: 8,
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: 10,
      borderWidth: 1,
      pointerEvents: 'none',
    },
    right: { backgroundColor: palette.rightWash, borderColor: palette.right },
    caution: {
      backgroundColor: palette.cautionWash,
      borderColor: palette.caution,
    },
    message: { flex: 1 },
  })
)
