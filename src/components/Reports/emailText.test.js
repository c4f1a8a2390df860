import {createChild} from '~testing/factories';

import {describeEmail} from './emailText';

const child = createChild({
  reportRecipients: ['ann@example.com', 'bo@example.com'],
});

describe('describeEmail', () => {
  it.each([
    [null, 'This report goes to ann@example.com, bo@example.com.'],
    [
      {status: 'pending', isLocal: true},
      'This report goes to 2 people as soon as you’re back online.',
    ],
    [
      {status: 'pending', lastError: 'mail_unavailable'},
      'The email hasn’t gone through yet. We’ll keep trying.',
    ],
    [
      {
        status: 'failed',
        lastError: 'recipient_refused',
        sentCount: 1,
        recipientCount: 2,
      },
      'An address was refused. Check the recipients. It reached 1 of 2 people, and Retry sends it only to the rest.',
    ],
    [
      {status: 'failed', lastError: 'unknown_code'},
      'The server couldn’t accept this report.',
    ],
  ])('describes %j while offline', (reportSend, expected) => {
    expect(describeEmail({reportSend, child, isOffline: true})).toBe(expected);
  });
});
