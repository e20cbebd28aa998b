import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Modal, ScrollView, StyleSheet } from 'react-native'
import { Button } from './Button'
import { Card } from './Card'
import { Label } from './Label'
import { TapGuard } from './TapGuard'
import { themed } from './theme'

type ConfirmDialogProps = {
  title: string
  message: string
  confirmLabel: string
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const styles = useStyles()
  const { t } = useTranslation()
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={onCancel}
    >
      <ScrollView contentContainerStyle={styles.scrim}>
        <Card style={styles.dialog}>
          <Label role="heading" variant="section">
            {title}
          </Label>
          <Label tone="inkSoft">{message}</Label>
          <TapGuard phase="open">
            <Button look="soft" label={t('common.cancel')} onPress={onCancel} />
            <Button look="danger" label={confirmLabel} onPress={onConfirm} />
          </TapGuard>
        </Card>
      </ScrollView>
    </Modal>
  )
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    scrim: {
      flexGrow: 1,
      paddingHorizontal: 24,
      paddingVertical: 64,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.scrim,
    },
    dialog: { width: '100%', maxWidth: 360 },
  })
)
