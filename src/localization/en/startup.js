export const startup = {
  failedTitle: 'We couldn’t open your records',
  failedMessage: 'They are still on this device, unchanged. Please try again.',
  updateTitle: 'Update Cardlark to continue',
  updateMessage:
    'The records on this device were saved by a newer version of the app.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Every trial you recorded is saved.',
  restart: 'Back to Cardlark',
};
