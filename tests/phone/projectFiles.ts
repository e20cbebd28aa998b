import { readFileSync } from 'node:fs'
import { XMLParser } from 'fast-xml-parser'

const REPEATED = ['uses-permission', 'locale', 'style', 'item', 'color']

export const read = (path) => readFileSync(path, 'utf8')

/** Throws on malformed XML. Attributes keep their prefix: `android:name`. */
export const readXml = (path) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (name) => REPEATED.includes(name),
  }).parse(read(path), true)

export const { version, dependencies } = JSON.parse(read('package.json'))
export const appName = JSON.parse(read('app.json')).name
export const LANGUAGES = ['en', 'ja', 'ko', 'zh-Hant']
