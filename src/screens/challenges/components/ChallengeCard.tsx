import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Label } from '@/components/Label'

type ChallengeCardProps = {
  icon: LucideIcon
  title: string
  hint: string
  children: ReactNode
}

export function ChallengeCard({
  icon,
  title,
  hint,
  children,
}: ChallengeCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.heading}>
        <Icon of={icon} tone="accentInk" size={28} />
        <View style={styles.text}>
          <Label role="heading" variant="section">
            {title}
          </Label>
          <Label variant="note" tone="inkSoft">
            {hint}
          </Label>
        </View>
      </View>
      {children}
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
})
