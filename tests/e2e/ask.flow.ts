import { expect, openApp, pressControl, submitRequest, test } from './preview-page';

test('acceptance 4: after onboarding, "pdfs from last week in Downloads" shows those files under three chips', async ({
  page,
}) => {
  await openApp(page, 'first-run');
  await pressControl(page, 'Allow access');
  await pressControl(page, 'Allow');
  await submitRequest(page, 'pdfs from last week in Downloads');

  await expect(page.getByRole('button', { name: /^Remove / })).toHaveText([/PDF/, /Downloads/, /Last 7 days/]);
  await expect(page.getByRole('heading', { name: '7 files' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(?!More actions).*\.pdf$/ })).toHaveCount(7);
});
