import {
  type ReactElement,
  useEffect,
  useMemo,
  useReducer,
  useRef,
} from 'react'
import { type ScrollView, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { Screen } from '@/components/Screen'
import { TapGuard } from '@/components/TapGuard'
import { LeaveButton } from '@/features/drills/components/LeaveButton'
import { QuestionPlayer } from '@/features/drills/components/QuestionPlayer'
import { useActiveRun } from '@/features/drills/hooks/useActiveRun'
import { summarise } from '@/features/drills/utils/runRules'
import { useCheckFeedback } from '@/features/station/hooks/useCheckFeedback'
import { useChipDrag } from '@/features/station/hooks/useChipDrag'
import { boardAfter, emptyBoard } from '@/features/station/utils/board'
import { sheetOf } from '@/features/station/utils/sheet'
import { useUiLanguage } from '@/i18n/languages'
import { BoardActions } from './announcement/components/BoardActions'
import { CheckedBoard } from './announcement/components/CheckedBoard'
import { LiftedChip } from './announcement/components/LiftedChip'
import { OpenBoard } from './announcement/components/OpenBoard'

export default function AnnouncementScreen(): ReactElement | null {
  const language = useUiLanguage()
  const { run, find } = useActiveRun() ?? {}
  const steps = run?.steps
  const sheet = useMemo(
    () => steps && find && sheetOf(steps, find),
    [steps, find]
  )
  const [board, move] = useReducer(boardAfter, steps?.length ?? 0, emptyBoard)
  const frame = useRef<View>(null)
  const drag = useChipDrag(frame, (chip, slot) =>
    move({ kind: 'drop', chip, slot })
  )

  const { score = 0, total = 0 } = run ? summarise(run) : {}
  const isChecked = total > 0
  useCheckFeedback(score, total)
  const scroller = useRef<ScrollView>(null)
  useEffect(
    () => scroller.current?.scrollTo({ y: 0, animated: false }),
    [isChecked]
  )

  if (!run || !sheet) return null
  return (
    <GestureHandlerRootView>
      <Screen
        scrollRef={scroller}
        title={sheet.title[language]}
        leading={<LeaveButton />}
        footer={
          <TapGuard phase={String(isChecked)}>
            <BoardActions placed={board.placed} isChecked={isChecked} />
          </TapGuard>
        }
      >
        <QuestionPlayer compact speed={run.speed} />
        {isChecked ? (
          <CheckedBoard slots={sheet.slots} run={run} />
        ) : (
          <OpenBoard sheet={sheet} board={board} drag={drag} onMove={move} />
        )}
      </Screen>
      <View ref={frame} collapsable={false} style={styles.frame}>
        {drag.lifted && <LiftedChip {...drag.lifted} finger={drag.finger} />}
      </View>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  frame: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'none',
    overflow: 'hidden',
  },
})
