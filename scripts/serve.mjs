// Serves the exported web build on this machine only: node scripts/serve.mjs PORT
import { createServer } from "node:http";
import handler from "serve-handler";

const FOR_GOOD = [{ key: "Cache-Control", value: "max-age=31536000, immutable" }];
const options = {
  public: "dist/web",
  rewrites: [{ source: "**", destination: "/index.html" }],
  // These are named by their content. Untold, a browser would keep them or not by the age of the build.
  headers: [{ source: "**/*.@(js|css|wasm)", headers: FOR_GOOD }],
};
createServer((request, response) => handler(request, response, options)).listen(
  Number(process.argv[2]),
  "127.0.0.1",
);
