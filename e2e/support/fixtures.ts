import { test as base, expect } from '@playwright/test';
import { createDevServices } from '../../dev/functions/devServices';
import { createDemoWorkspace } from '../../dev/sample/demoWorkspace';
import { uniqueEmail } from '../../dev/sample/people';
import { Handset } from './Handset';
import { paceTaps } from './pace';

export { expect };

export const test = base.extend({
  services: [
    async ({ browserName: _ }, provide) => {
      const services = createDevServices();
      await provide(services);
      await services.close();
    },
    { scope: 'worker' },
  ],

  /** A demo workspace of the test's own. */
  demo: async ({ services }, provide) => {
    await provide(await createDemoWorkspace(services, email => uniqueEmail(email.split('@')[0])));
  },

  /** The app at phone size. An uncaught error in it fails the test. */
  phone: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await paceTaps(page.context());
    await page.goto('/');
    await provide(new Handset(page));
    expect(errors).toEqual([]);
  },
});
