import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,map,server,dev,test,bench}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Each server test file holds its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
