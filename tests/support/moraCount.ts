/** Counts the morae of a reading or of a phrase's speech. */
export const moraCount = (kana: string): number =>
  kana.replace(/[ゃゅょぁぃぅぇぉャュョァィゥェォ'、。？！ ]/g, '').length
