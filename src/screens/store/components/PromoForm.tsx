import { type ReactElement, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { Button } from '@/components/Button'
import { Label } from '@/components/Label'
import { themed, usePalette } from '@/components/theme'
import { promoValidator } from '@/features/store/providers'
import type { Perform } from '../hooks/useStoreActions'

type PromoFormProps = { perform: Perform }

export function PromoForm({ perform }: PromoFormProps): ReactElement {
  const styles = useStyles()
  const palette = usePalette()
  const { t } = useTranslation()
  const input = useRef<TextInput>(null)
  const [typed, setTyped] = useState('')
  const isEmpty = typed.trim() === ''

  async function redeem(): Promise<void> {
    if (isEmpty) return
    if ((await perform(() => promoValidator.redeem(typed))) !== 'ok') return
    // A refused code stays to be corrected. This one must not be sent twice.
    input.current?.clear()
    setTyped('')
  }

  return (
    <>
      <Label bold>{t('store.promo')}</Label>
      <View style={styles.row}>
        <TextInput
          ref={input}
          aria-label={t('store.promo')}
          placeholder={t('store.promoFormat')}
          placeholderTextColor={palette.inkSoft}
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          maxFontSizeMultiplier={1.5}
          onChangeText={setTyped}
          onSubmitEditing={() => void redeem()}
          style={styles.input}
        />
        <Button
          look="soft"
          label={t('store.redeem')}
          disabled={isEmpty}
          onPress={() => void redeem()}
        />
      </View>
    </>
  )
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: 8 },
    input: {
      flex: 1,
      minWidth: 0,
      paddingHorizontal: 12,
      borderRadius: 10,
      borderWidth: 1,
      borderColor: palette.lineStrong,
      color: palette.ink,
      fontSize: 17,
    },
  })
)
