import { defineConfig } from 'vitest/config';

// The limit only ends a hang. Speed is measured by `npm run bench`.
export default defineConfig({ test: { include: ['test/unit/**/*.test.{ts,tsx}'], testTimeout: 120_000 } });
