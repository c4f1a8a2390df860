export const sync = {
  title: 'Sync',
  indicator: 'Sync status: {{status}}',
  labels: {
    synced: 'Synced',
    syncing: 'Syncing',
    offline: 'Offline',
    problems: 'Problem',
  },
  offlineWithCount: 'Offline, {{count, number}} waiting',
  waiting: '{{count, number}} waiting',
  waitingChanges_one: '1 change is waiting to be sent',
  waitingChanges_other: '{{count, number}} changes are waiting to be sent',
  syncNow: 'Sync now',
  syncFailed: 'We couldn’t sync just now, and will keep trying.',
  summaries: {
    synced: {
      title: 'Everything is synced',
      message:
        'Your records are saved to your account and reach every device you sign in on.',
    },
    syncing: {
      title: 'Syncing your records',
      message: 'You can keep teaching while this finishes.',
    },
    offline: {
      title: 'You’re offline',
      message:
        'Keep teaching. Everything is saved on this device and is sent when you’re back online.',
    },
    server_unavailable: {
      title: 'Cardlark’s server isn’t answering',
      message:
        'Everything is saved on this device. We’ll keep trying, so there’s nothing you need to do.',
    },
    request_refused: {
      title: 'The server turned down this sync',
      message:
        'Everything is still saved on this device. If this keeps happening, update Cardlark or try another network.',
    },
    storage: {
      title: 'This device couldn’t save the latest records',
      message:
        'Nothing was lost. Check that this device has free space, then sync again.',
    },
    problems: {
      title: 'Some changes weren’t accepted',
      message:
        'They’re only on this device for now. Retry each one, fix it where you entered it, or discard it.',
    },
    failed_uploads: {
      title: 'Some pictures are only on this device',
      message:
        'They still show here, but not on your other devices. Your other records sync as usual.',
    },
  },
  uploads: {
    title_one: '1 picture wasn’t sent',
    title_other: '{{count, number}} pictures weren’t sent',
    names: {
      card: 'Picture on {{name}}’s card “{{label}}”',
      child: '{{name}}’s photo',
    },
    causes: {
      image_too_large:
        'It’s too large to send. Replace it with a smaller one, or remove it.',
      too_many_pixels:
        'It has too many pixels. Replace it with a smaller one, or remove it.',
      repeated_failure:
        'Sending it keeps failing, and we’ll keep trying. Try another network, or replace it.',
      other:
        'Its file is damaged or can’t be read. Add the picture again, or remove it.',
    },
    edit: {card: 'Edit card', child: 'Edit profile'},
  },
  download: {
    title: 'Getting your records',
    message: 'This can take a few minutes the first time.',
    percent: '{{percent}}% downloaded',
    interrupted:
      'Records from your other devices haven’t all arrived yet. They will once this device can sync.',
  },
  errors: {
    title_one: '1 change needs your attention',
    title_other: '{{count, number}} changes need your attention',
    retryAll: 'Retry all',
    retry: 'Retry: {{name}}',
    discard: 'Discard',
    discardNamed: 'Discard: {{name}}',
    discardTitle: 'Discard this change?',
    discardMessage:
      '{{name}} goes back to the version saved in your account. If it was never saved there, it’s removed from this device.',
    discardChildMessage:
      '{{name}} goes back to the version saved in your account. If the profile was never saved there, it’s erased along with all of its sessions.',
    named: '{{entity}} “{{name}}”',
    deletion: 'Deletion: {{entity}}',
    invalidField: 'The {{field}} isn’t one that Cardlark can save.',
    invalidTime:
      'Its date or time looks wrong. Check this device’s date and time.',
    invalid:
      'Some of its details can’t be saved. Updating Cardlark may fix this.',
  },
  entities: {
    child: 'Profile',
    skill: 'Skill',
    card: 'Card',
    image: 'Picture',
    quickFillItem: 'List item',
    graphConfig: 'Saved graph',
    graphAnnotation: 'Graph note',
    session: 'Session',
    trial: 'Trial',
    reinforcementEvent: 'Reinforcer',
    abcEvent: 'Behavior',
    statusChange: 'Status change',
  },
  fields: {
    firstName: 'first name',
    birthYear: 'birth year',
    reportRecipients: 'address of a report recipient',
    name: 'name',
    domain: 'domain',
    description: 'description',
    sdText: 'prompt text',
    targetResponse: 'target response',
    displayText: 'text on the card',
    bgColor: 'background color',
    textColor: 'text color',
    sourceUrl: 'web address',
    instructorName: 'instructor’s name',
    notes: 'note',
    text: 'text',
    label: 'label',
    reinforcer: 'reinforcer',
    antecedent: 'antecedent',
    behavior: 'behavior',
    consequence: 'consequence',
    durationSec: 'duration',
  },
};
