import type { TestProject } from 'vitest/node'
import { ensureChromium } from './chromium'
import { serveBuild } from './serveBuild'

export default async function setUp(
  project: TestProject
): Promise<() => Promise<void>> {
  ensureChromium()
  const { url, close } = await serveBuild()
  project.provide('appUrl', url)
  return close
}
