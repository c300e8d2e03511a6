import { screen } from '@testing-library/react-native';

import { createContact } from '@/dev/stand-ins/assistant/contact-book';
import { renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone } from '@/tests/utilities/test-phone';

test('acceptance 11: "message mom that I\'m late" opens the SMS app prefilled and sends nothing', async () => {
  const phone = await createTestPhone();
  const { contactBook, activityLauncher } = phone.services;
  contactBook.setPermissionStatus('granted');
  contactBook.contacts = [createContact('Mom', '98765 43210'), createContact('Tom Baker', '98765 00000')];
  await renderApp(phone);

  await submitRequest("message mom that I'm late");
  await screen.findByText('Opened');

  // SENDTO only opens a draft, and no service of the app can send one.
  expect(activityLauncher.startedActivities).toEqual([
    {
      packageName: 'com.google.android.apps.messaging',
      action: 'android.intent.action.SENDTO',
      data: 'smsto:9876543210',
      extras: { sms_body: "I'm late" },
    },
  ]);
});
