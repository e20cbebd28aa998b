import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': `${import.meta.dirname}/src` } },
  test: {
    projects: [
      {
        extends: true,
        test: { name: 'rules', include: ['{src,tools,tests}/**/*.test.ts'] },
      },
    ],
  },
})
