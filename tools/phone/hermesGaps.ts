import { SourceMap, type SourceMapPayload } from 'node:module'

/** Node and Chromium have these, so no other test would notice their use. */
const LACKING =
  /\.(?:toSorted|toReversed|toSpliced)(?=\()|\b(?:Object|Map)\.groupBy\b|(?<![\w'"])(?:structuredClone(?=\()|new TextDecoder\b)|\bIntl\.(?:PluralRules|RelativeTimeFormat|ListFormat|Segmenter|DisplayNames)\b/g

/** Uses in libraries that were read and found harmless. */
const HARMLESS = [
  // React Native's own implementation, for its own use.
  { file: 'react-native/src/private/webapis/', uses: /structuredClone/ },
  // Plural rules have a fallback, and no text of ours asks for these formats.
  {
    file: 'node_modules/i18next/',
    uses: /PluralRules|RelativeTime|ListFormat/,
  },
]

const COMMENT_LINE = /^\s*(\/\/|\/\*(?!.*\*\/.)|\* )/

/** Each use in a bundle of something that Hermes lacks, as "file: name". */
export function findHermesGaps(code: string, map: SourceMapPayload): string[] {
  const sources = new SourceMap(map)
  const gaps = code.split('\n').flatMap((text, line) =>
    Array.from(
      COMMENT_LINE.test(text) ? [] : text.matchAll(LACKING),
      (match) => {
        const entry = sources.findEntry(line, match.index)
        const file = 'originalSource' in entry ? entry.originalSource : 'bundle'
        return { file, name: match[0] }
      }
    )
  )
  const harmful = gaps.filter(
    ({ file, name }) =>
      !HARMLESS.some(
        (known) =>
          file.replaceAll('\\', '/').includes(known.file) &&
          known.uses.test(name)
      )
  )
  return [...new Set(harmful.map(({ file, name }) => `${file}: ${name}`))]
}
