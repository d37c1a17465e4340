export default {
  tagline: 'From your cycle to their first steps.\nOne hand, any hour.',
  features: {
    logging: 'Feeds, sleep and diapers in one tap',
    night: 'Dim at night, and works offline',
    sharing: 'In step with every caregiver',
  },
  getStarted: 'Get started',
  haveInvite: 'I have an invite',
  expired: 'Sign in again to keep syncing. Everything you logged is safe on this phone.',
  email: {
    title: 'Sign in',
    intro: 'We’ll email you a code. New here? The same code creates your account.',
    label: 'Email',
    invalid: 'Enter an email address, like name@example.com.',
    submit: 'Send code',
    mailUnavailable: 'We couldn’t send the email. Try again.',
  },
  code: {
    title: 'Check your email',
    intro: 'We sent a code to {{email}}. It works for 10 minutes.',
    label: '6-digit code',
    rejected: 'That code is wrong or has expired. Check it, or send a new one.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resent: 'A new code is on its way',
  },
};
