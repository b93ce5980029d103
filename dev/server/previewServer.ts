import type {Connect, InlineConfig, Plugin} from 'vite';
import {MAILBOX_PATH, type ReadMail} from '../mail';
import {SetupProblem} from './setupProblem';

export const DEV_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

const configFile = 'dev/preview/vite.config.mts';
const OUTSIDE_PREVIEW = '^/(?!preview/|$|\\?)';
const AS_TLS_PROXY = {'X-Forwarded-Proto': 'https'};

interface PreviewOptions {
  port: number;
  /** Serves this build instead of the live sources. */
  buildDirectory?: string;
  /** Everything outside `/preview/` is passed on to it, so that one address serves both. */
  apiUrl?: string;
  plugins: Plugin[];
}

export function mailboxPage(readMail: ReadMail): Plugin {
  function mount({middlewares}: {middlewares: Connect.Server}) {
    middlewares.use(MAILBOX_PATH, async ({url = '', headers}, response, next) => {
      if (!/^(localhost|127\.0\.0\.1):\d+$/.test(headers.host ?? '')) {
        return next();
      }
      const to = new URLSearchParams(url.split('?')[1]).get('to') ?? undefined;
      response.setHeader('Content-Type', 'application/json; charset=utf-8');
      response.end(JSON.stringify(await readMail(to)));
    });
  }
  return {name: 'mailbox', configureServer: mount, configurePreviewServer: mount};
}

export async function buildPreview(outDir: string): Promise<void> {
  const {build} = await import('vite');
  await build({configFile, build: {outDir, emptyOutDir: true}});
}

export async function servePreview({port, buildDirectory, apiUrl, plugins}: PreviewOptions) {
  const {createServer, preview} = await import('vite');
  const server = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: apiUrl ? {[OUTSIDE_PREVIEW]: {target: apiUrl, headers: AS_TLS_PROXY}} : undefined,
  };
  const config: InlineConfig = {configFile, plugins, server, preview: server};
  try {
    await (buildDirectory
      ? preview({...config, build: {outDir: buildDirectory}})
      : (await createServer(config)).listen());
  } catch (error) {
    throw /already in use/.test(String(error))
      ? new SetupProblem(`Port ${port} is taken. Free it, or name another in PREVIEW_PORT.`)
      : error;
  }
}
