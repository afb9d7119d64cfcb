// Fails unless the export holds one Hermes bundle for each phone, within the size budget.
import { readFileSync, statSync } from "node:fs";

const MAX_MB = 8;
const { fileMetadata } = JSON.parse(readFileSync("dist/phones/metadata.json", "utf8"));

for (const platform of ["android", "ios"]) {
  const { bundle } = fileMetadata[platform];
  const sizeMb = statSync(`dist/phones/${bundle}`).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of ${MAX_MB} (${bundle})`);
  if (sizeMb > MAX_MB || !bundle.endsWith(".hbc")) process.exitCode = 1;
}
