import { writeFile } from 'node:fs/promises'

import { format, resolveConfig } from 'prettier'

import { buildCatalogue } from './buildCatalogue'

const filepath = 'src/content/catalogue.json'

async function main(): Promise<void> {
  const options = { ...(await resolveConfig(filepath)), filepath }
  const json = JSON.stringify(buildCatalogue())
  await writeFile(filepath, await format(json, options))
}

void main()
