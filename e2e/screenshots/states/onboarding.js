import { createEmailAddress, parseSignInCode } from '../../support';
import { SIGNED_OUT, test } from '../support/fixtures';

test.use(SIGNED_OUT);

test('sign-in and company setup', async ({ tour, page, inbox }) => {
  const email = createEmailAddress();
  await tour.getControl('button', 'Send code').waitFor();
  await tour.captureScreen('sign-in');
  await tour.fillFields({ 'E-mail': email });
  await tour.pressButtons('Send code');
  const code = parseSignInCode(await inbox.waitForMail(email));
  await page.getByLabel('Sign-in code').fill(code.slice(0, 4));
  await tour.captureScreen('code');
  await page.getByLabel('Sign-in code').fill(code);

  await tour.fillFields({ 'Company name': 'Malerbetrieb Keller' });
  await tour.pressButtons(/^Country/);
  await tour.captureScreen('country');
  await tour.pressButtons(/^Germany/);
  await tour.captureScreen('company');
  for (const step of ['address', 'tax', 'bank', 'documents', 'accounts']) {
    await tour.pressButtons('Continue');
    await tour.captureScreen(step);
  }

  await tour.pressButtons('Finish', 'Accounting', 'More actions');
  await tour.visitScreen(/^DATEV export/, 'datev');
});
