import { screen } from '@testing-library/react-native';

import { MIB } from '@/constants/limits';
import { pressControl, renderApp } from '@/tests/utilities/render-app';
import { submitRequest } from '@/tests/utilities/submit-request';
import { createTestPhone, INTERNAL_ROOT, SD_ROOT } from '@/tests/utilities/test-phone';

function listControlNames(pattern: RegExp): string[] {
  return screen
    .getAllByRole('button', { name: pattern })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

describe('"pdfs from last week in Downloads"', () => {
  beforeEach(async () => {
    const phone = await createTestPhone({
      [`${INTERNAL_ROOT}/Download/Ticket.pdf`]: { content: 'a', ageDays: 1 },
      [`${INTERNAL_ROOT}/Download/Home/Lease.PDF`]: { content: 'b', ageDays: 6 },
      [`${INTERNAL_ROOT}/Download/Old.pdf`]: { content: 'c', ageDays: 9 },
      [`${INTERNAL_ROOT}/Download/Photo.jpg`]: { content: 'd', ageDays: 1 },
      [`${INTERNAL_ROOT}/Documents/Elsewhere.pdf`]: { content: 'e', ageDays: 1 },
    });
    await renderApp(phone);
    await submitRequest('pdfs from last week in Downloads');
    await screen.findByRole('button', { name: 'Ticket.pdf' });
  });

  test('acceptance 4: shows chips for the type, the location and 7 days', () => {
    expect(listControlNames(/^Remove /)).toEqual(['Remove PDF', 'Remove Downloads', 'Remove Last 7 days']);
  });

  test('acceptance 4: lists only the matching files', () => {
    expect(listControlNames(/^\w+\.\w+$/)).toEqual(['Ticket.pdf', 'Lease.PDF']);
  });
});

describe('"move photos to SD card"', () => {
  async function requestMove() {
    const phone = await createTestPhone({
      [`${INTERNAL_ROOT}/DCIM/Camera/a.jpg`]: { sizeBytes: MIB },
      [`${INTERNAL_ROOT}/DCIM/Camera/b.jpg`]: { sizeBytes: 2 * MIB },
    });
    const runtime = await renderApp(phone);
    await submitRequest('move photos to SD card');
    return { phone, runtime };
  }

  test('acceptance 5: the Confirm sheet shows the count and the size', async () => {
    await requestMove();
    await screen.findByRole('heading', { name: /^Move 2 / });
    expect(screen.getByText('3 MB')).toBeOnTheScreen();
  });

  test('acceptance 5: Cancel moves nothing', async () => {
    const { phone, runtime } = await requestMove();
    await pressControl('Cancel');
    await screen.findByRole('button', { name: 'Move…', disabled: false });
    await runtime.lifecycle.waitUntilIdle();
    expect([phone.listFiles(INTERNAL_ROOT), phone.listFiles(SD_ROOT)]).toEqual([
      ['DCIM/Camera/a.jpg', 'DCIM/Camera/b.jpg'],
      [],
    ]);
  });
});
