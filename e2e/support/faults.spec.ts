import { expect, test } from '.';

test.describe('the watch on every page', () => {
  test('notices an uncaught error', async ({ page, faults }) => {
    await page.goto('/');
    await page.evaluate(() => reportError(new Error('Broken')));
    await expect.poll(() => faults.join()).toContain('Broken');
    faults.length = 0;
  });

  test('notices a violation of the content security policy', async ({ open, faults }) => {
    const page = await open(null);
    await page.evaluate(() => {
      document.head.append(Object.assign(document.createElement('script'), { text: 'void 0' }));
    });
    await expect.poll(() => faults.join()).toContain('CSP violation: script-src');
    faults.length = 0;
  });

  test('notices a request to another origin', async ({ page, server, faults }) => {
    await page.goto(`${server.url.replace('127.0.0.1', 'localhost')}/robots.txt`);
    expect(faults.join()).toContain('Request to another origin');
    await page.close();
    faults.length = 0;
  });
});
