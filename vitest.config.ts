import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{core,map,server,dev,test,bench}/**/*.test.ts"],
    // Only there to end a test that has failed. Some start two servers, which is slow on a busy machine.
    testTimeout: 300_000,
    hookTimeout: 300_000,
    // Each server test file holds its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
