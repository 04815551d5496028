import { startServerProcess } from '../../server/testing/process';

/** The built command. With WEB_DIR, the server runs from source on that build of the web app. */
export function startBuiltServer() {
  const { WEB_DIR } = process.env;
  return startServerProcess(WEB_DIR ? { env: { WEB_DIR } } : { args: ['dist/cli.js'] });
}
