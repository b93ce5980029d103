import type {Plugin} from 'vite';
import {DEV_PORT, servePreview} from './server/previewServer';
import {exitWith} from './server/setupProblem';

const memoryPage: Plugin = {
  name: 'memory-page',
  transformIndexHtml: {order: 'pre', handler: html => html.replace('withServer.ts', 'inMemory.ts')},
};

servePreview({port: DEV_PORT, plugins: [memoryPage]}).then(
  () => console.log(`Heemfolio is running at http://localhost:${DEV_PORT}, without a server`),
  exitWith,
);
