import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Label } from '@/components/Label'
import { Meaning } from '@/components/Meaning'
import { PlayButton } from '@/components/PlayButton'
import type { Utterance } from '../types'

type UtteranceRowProps = { of: Utterance }

/** Written form, reading and meaning, beside a play button. */
export function UtteranceRow({ of }: UtteranceRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Label language="ja" variant="phrase">
          {of.written}
        </Label>
        {of.reading !== of.written && (
          <Label language="ja" tone="inkSoft">
            {of.reading}
          </Label>
        )}
        <Meaning of={of.meanings} tone="inkSoft" />
      </View>
      <PlayButton clips={of.clips} name={of.written} />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
})
