import { lazyScreen } from './lazyScreen'

/** Every screen but Home, which is the only one that start-up pays for. */
export const lazyScreens = {
  Settings: lazyScreen(() => import('@/screens/SettingsScreen')),
  QuizSetup: lazyScreen(() => import('@/screens/QuizSetupScreen')),
  Quiz: lazyScreen(() => import('@/screens/QuizScreen')),
  Results: lazyScreen(() => import('@/screens/ResultsScreen')),
  Review: lazyScreen(() => import('@/screens/ReviewScreen')),
  Correction: lazyScreen(() => import('@/screens/CorrectionScreen')),
  KanaChart: lazyScreen(() => import('@/screens/KanaChartScreen')),
  VocabularySets: lazyScreen(() => import('@/screens/VocabularySetsScreen')),
  VocabularySet: lazyScreen(() => import('@/screens/VocabularySetScreen')),
  Conversations: lazyScreen(() => import('@/screens/ConversationsScreen')),
  Announcements: lazyScreen(() => import('@/screens/AnnouncementsScreen')),
  Announcement: lazyScreen(() => import('@/screens/AnnouncementScreen')),
  Challenges: lazyScreen(() => import('@/screens/ChallengesScreen')),
  Calendar: lazyScreen(() => import('@/screens/CalendarScreen')),
  EndlessScores: lazyScreen(() => import('@/screens/EndlessScoresScreen')),
  ChallengeResult: lazyScreen(() => import('@/screens/ChallengeResultScreen')),
  Certificate: lazyScreen(() => import('@/screens/CertificateScreen')),
  Stats: lazyScreen(() => import('@/screens/StatsScreen')),
  Store: lazyScreen(() => import('@/screens/StoreScreen')),
}
