// Serves the exported web build on this machine only: node scripts/serve.mjs PORT
import { createServer } from "node:http";
import handler from "serve-handler";

const options = { public: "dist/web", rewrites: [{ source: "**", destination: "/index.html" }] };
createServer((request, response) => handler(request, response, options)).listen(
  Number(process.argv[2]),
  "127.0.0.1",
);
