import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from './Icon'
import { Label } from './Label'

type EmptyStateProps = { icon: LucideIcon; title: string; hint: string }

export function EmptyState({
  icon,
  title,
  hint,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.empty}>
      <Icon of={icon} tone="accentInk" size={40} />
      <Label variant="section" center>
        {title}
      </Label>
      <Label tone="inkSoft" center>
        {hint}
      </Label>
    </View>
  )
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 24,
    gap: 10,
  },
})
