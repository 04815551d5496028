import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServerProcess } from '../server/testing/process';
import { expect, meeting, test } from './support';
import { offlineBanner } from './support/room';

test.use({ serviceWorkers: 'allow' });

const workerTakesOver = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('the app reloads while its server is away, from a cache of its own files only', async ({
  server,
  open,
}) => {
  const room = await meeting(server, 0, 'Launch review');
  const page = await open(room.host);
  await expect(page.getByText('Launch review').first()).toBeVisible();
  await workerTakesOver(page);
  await page.reload();
  await expect(page.getByText('Launch review').first()).toBeVisible();

  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(cached).toContain('/index.html');
  expect(cached.filter((path) => !/\.(html|js|css|ttf|png|svg|txt)$/.test(path))).toEqual([]);

  await server.stop();
  await page.goto(`/rooms/${room.id}`);
  await expect(offlineBanner(page)).toBeVisible();
});

test('the first reload after an upgrade shows the new version', async ({ browser }) => {
  const WEB_DIR = await mkdtemp(join(tmpdir(), 'meeting-web-'));
  const filter = (path) => !/index\.html\.(br|gz)$/.test(path);
  await cp(process.env.WEB_DIR ?? 'dist/web', WEB_DIR, { recursive: true, filter });
  const server = await startServerProcess({ env: { WEB_DIR } });
  const page = await browser.newPage();
  await page.goto(server.url);
  await workerTakesOver(page);

  const file = join(WEB_DIR, 'index.html');
  await writeFile(file, (await readFile(file, 'utf8')).replace('<body', '<body data-next'));
  await page.reload();
  await expect(page.locator('body[data-next]')).toBeAttached();

  await page.close();
  await server.dispose();
  await rm(WEB_DIR, { recursive: true });
});
