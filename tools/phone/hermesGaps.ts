import { SourceMap, type SourceMapPayload } from 'node:module'

/** Node and Chromium have these, so no other test would notice their use. */
const LACKING =
  /\.(?:toSorted|toReversed|toSpliced)(?=\()|\b(?:Object|Map)\.groupBy\b|(?<![\w'"])(?:structuredClone(?=\()|new TextDecoder\b)|\bIntl\.(?:PluralRules|RelativeTimeFormat|ListFormat|Segmenter|DisplayNames)\b/g

/** Uses in libraries that were read and found harmless. */
const HARMLESS: { file: string; uses: RegExp }[] = []

/** Each use in a bundle of something that Hermes lacks, as "file: name". */
export function findHermesGaps(code: string, map: SourceMapPayload): string[] {
  const sources = new SourceMap(map)
  const gaps = code.split('\n').flatMap((text, line) =>
    Array.from(text.matchAll(LACKING), (match) => {
      const entry = sources.findEntry(line, match.index)
      return { file: entry.originalSource, name: match[0] }
    })
  )
  const harmful = gaps.filter(
    ({ file, name }) =>
      !HARMLESS.some(
        (known) => file.includes(known.file) && known.uses.test(name)
      )
  )
  return [...new Set(harmful.map(({ file, name }) => `${file}: ${name}`))]
}
