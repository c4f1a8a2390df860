export const signIn = {
  tagline: 'Teach with one tap. We’ll keep the data.',
  benefits: {
    cards: 'Thousands of ready-made cards',
    mastery: 'Mastery worked out for you',
    offline: 'Works offline, and nothing is lost',
  },
  title: 'Sign in',
  intro:
    'We’ll email you a code. New here? The same step creates your account.',
  email: 'Email',
  emailPlaceholder: 'you@example.com',
  sendCode: 'Send code',
  codeTitle: 'Check your email',
  codeIntro: 'We sent a code to {{email}}. It works for 10 minutes.',
  code: '6-digit code',
  submit: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{count}} s',
  resent: 'A new code is on its way.',
  changeEmail: 'Use another email',
  offlineTitle: 'Connect to sign in',
  offlineMessage:
    'You need the internet to sign in. After that, Cardlark works offline.',
  expiredTitle: 'Please sign in again',
  expiredMessage: 'Everything you recorded is safe on this device.',
  invalidEmail: 'Enter an email address, like you@example.com.',
  invalidCode: 'Enter the 6 digits from the email.',
  errors: {
    wrong_code_one: 'That code isn’t right. You have 1 try left.',
    wrong_code_other: 'That code isn’t right. You have {{count}} tries left.',
    code_expired: 'That code has expired. Send a new one.',
    locked_one: 'Too many wrong codes. Try again in 1 minute.',
    locked_other: 'Too many wrong codes. Try again in {{count}} minutes.',
    rate_limited_one: 'Too many requests. Try again in 1 minute.',
    rate_limited_other: 'Too many requests. Try again in {{count}} minutes.',
    mail_unavailable:
      'We couldn’t send the email. Check the address and try again in a moment.',
    validation_failed:
      'We can’t send email to that address. Check it for typos.',
    unknown: 'Something went wrong. Please try again.',
  },
};
