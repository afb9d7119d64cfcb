// Runs a TypeScript entry on Node with the app's own modules: node scripts/run.mjs ENTRY [ARGS]
import { mkdirSync, rmSync } from "node:fs";
import { createRequire } from "node:module";
import { resolve } from "node:path";
import { buildSync } from "esbuild";

const [entry] = process.argv.splice(2, 1);
const folder = resolve("node_modules/.cache/run");
const outfile = resolve(folder, `${process.pid}.cjs`);
mkdirSync(folder, { recursive: true });
buildSync({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: "node",
  loader: { ".sql": "text" },
  external: ["better-sqlite3", "esbuild", "@babel/core", "@playwright/test"],
});
try {
  createRequire(import.meta.url)(outfile);
} finally {
  rmSync(outfile);
}
