import { test } from '../support/fixtures';

test('contacts', async ({ tour }) => {
  await tour.selectTab('Contacts');
  await tour.captureScreen('list');
  await tour.pressButtons('Add contact', 'Save');
  await tour.captureScreen('new-with-error');

  await tour.pressButtons('Back', /^Mill Lane Estates/);
  await tour.captureScreen('contact');
  await tour.pressButtons('Edit contact');
  await tour.captureScreen('edit');
  await tour.fillFields({ Phone: '+49 30 23125 299' });
  await tour.pressButtons('Back');
  await tour.captureScreen('discard');
  await tour.pressButtons(/^Discard/);
  await tour.visitSheet('More actions', 'menu');
  await tour.scrollDown();
  await tour.captureScreen('contact-scrolled');
});
