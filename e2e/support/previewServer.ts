// Serves the exported preview. Unlike `expo serve`, it answers a deep link with index.html.
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';

import { DEV_DIRECTORY } from '../../dev/scripts/settings';

const EXPORT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
// Chromium detects the other types from the content.
const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
};

const fileNames = new Set(fs.readdirSync(EXPORT_DIRECTORY, { recursive: true, encoding: 'utf8' }));

http
  .createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedName = decodeURIComponent(pathname).slice(1);
    const fileName = fileNames.has(requestedName) ? requestedName : 'index.html';
    const contentType = CONTENT_TYPES[path.extname(fileName)] ?? 'application/octet-stream';
    response.writeHead(200, { 'Content-Type': contentType });
    response.end(fs.readFileSync(path.join(EXPORT_DIRECTORY, fileName)));
  })
  .listen(Number(process.env.EXPO_PORT), '127.0.0.1');
