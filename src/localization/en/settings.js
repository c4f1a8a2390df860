export const settings = {
  title: 'Settings',
  signedInAs: 'Signed in as',
  credits: 'Credits',
  creditsHint: 'Who made the pictures and fonts',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'Your records stay on this device. You’ll need a connection and an emailed code to sign in again.',
  unsentTitle_one: '1 change hasn’t been sent yet',
  unsentTitle_other: '{{count, number}} changes haven’t been sent yet',
  unsentMessage:
    'Your other devices won’t have everything until you sign in here again as {{email}}.',
  deleteAccount: 'Delete account',
  deleteHint:
    'Erases every child, session and picture, on all of your devices.',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'This erases every child, session and picture in the account {{email}}, from our server and all of your devices. It can’t be undone.',
  deleteConfirmation: 'Type {{word}} to confirm',
  deleteWord: 'DELETE',
  deleteWordMissing: 'Type the word {{word}}.',
  deleteConfirm: 'Delete everything',
  deleteFailed:
    'We couldn’t confirm the deletion. Check your connection and try again.',
};
