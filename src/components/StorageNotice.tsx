import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { retryStorage, useStorageStatus } from '@/services/storage'
import { Notice } from './Notice'

export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation()
  const problem = useStorageStatus((state) => state.problem)
  if (!problem) return null
  const label = t(problem === 'damaged' ? 'common.ok' : 'common.retry')
  return (
    <Notice
      style={styles.notice}
      message={t(`storage.${problem}`)}
      action={
        problem === 'newer'
          ? undefined
          : { label, onPress: () => void retryStorage() }
      }
    />
  )
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: 16, marginBottom: 8 },
})
