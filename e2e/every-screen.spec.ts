import AxeBuilder from '@axe-core/playwright';
import { PHONE, expect, test } from './support';
import { enlargeText, findLayoutFaults } from './support/layout';
import { takeTour } from './support/tour';

const DEVICES = {
  'a dark desktop': { textScale: 1, locale: 'en-US', colorScheme: 'dark' },
  'a light phone in Chinese': { ...PHONE, textScale: 1, locale: 'zh-CN', colorScheme: 'light' },
  'the smallest phone with 200% text': {
    ...PHONE,
    textScale: 2,
    locale: 'en-US',
    viewport: { width: 320, height: 568 },
  },
} as const;

async function findBarriers(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const [name, { textScale, ...device }] of Object.entries(DEVICES)) {
  test(`every screen fits and passes axe on ${name}`, async ({ server, open }) => {
    test.slow();
    await takeTour({
      server,
      locale: device.locale,
      async open(person, path) {
        const page = await open(person, '/robots.txt', { ...device, reducedMotion: 'reduce' });
        await enlargeText(page, textScale);
        await page.goto(path);
        return page;
      },
      async inspect(page, stop) {
        expect.soft(await findBarriers(page), stop).toEqual([]);
        expect.soft(await findLayoutFaults(page), stop).toEqual([]);
      },
    });
  });
}
