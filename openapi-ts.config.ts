import { defineConfig } from "@hey-api/openapi-ts";

export default defineConfig({
  input: "./server/openapi.json",
  output: { path: "lib/generated", entryFile: false },
  plugins: [
    "@hey-api/typescript",
    { name: "zod", dates: { offset: true }, requests: false, responses: false },
  ],
});
