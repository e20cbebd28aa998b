import type { Meanings } from '@/types/language'
import type { Weekday } from './readings'

export const englishMonths =
  'January February March April May June July August September October November December'.split(
    ' '
  )

export const weekdayNames: Record<Weekday, Meanings> = {
  mon: { en: 'Monday', ja: '月曜日', ko: '월요일', zh_Hant: '星期一' },
  tue: { en: 'Tuesday', ja: '火曜日', ko: '화요일', zh_Hant: '星期二' },
  wed: { en: 'Wednesday', ja: '水曜日', ko: '수요일', zh_Hant: '星期三' },
  thu: { en: 'Thursday', ja: '木曜日', ko: '목요일', zh_Hant: '星期四' },
  fri: { en: 'Friday', ja: '金曜日', ko: '금요일', zh_Hant: '星期五' },
  sat: { en: 'Saturday', ja: '土曜日', ko: '토요일', zh_Hant: '星期六' },
  sun: { en: 'Sunday', ja: '日曜日', ko: '일요일', zh_Hant: '星期日' },
}

export function englishOrdinal(day: number): string {
  const isTeen = day > 10 && day < 20
  return `${day}${(!isTeen && ['', 'st', 'nd', 'rd'][day % 10]) || 'th'}`
}
