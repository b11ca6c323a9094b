// Serves the exported browser preview. Any path that is not a file gets index.html.
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { extname, join } from 'node:path';

const EXPORT_DIRECTORY = 'dev/preview/dist';
const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

createServer((request, response) => {
  const requestedPath = join(EXPORT_DIRECTORY, new URL(request.url ?? '/', 'http://host').pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const path = isFile ? requestedPath : join(EXPORT_DIRECTORY, 'index.html');
  response.setHeader('Content-Type', CONTENT_TYPES[extname(path)] ?? 'application/octet-stream');
  createReadStream(path).pipe(response);
}).listen(Number(process.argv[2]), '127.0.0.1');
