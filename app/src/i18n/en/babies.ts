export default {
  setup: { firstTitle: 'About your baby', submit: 'Start tracking' },
  add: 'Add a baby',
  name: 'Name',
  nameRequired: 'Enter a name. A nickname is fine.',
  nameTooLong: 'A name can have up to {{max}} characters.',
  birthDate: 'Birth date',
  sex: {
    label: 'Sex',
    female: 'Girl',
    male: 'Boy',
    hint: 'The WHO growth charts differ for girls and boys.',
    required: 'Choose one, for the WHO growth charts.',
  },
  birthWeight: 'Birth weight (optional)',
  gestation: {
    label: 'Weeks of pregnancy at birth (optional)',
    hint: 'Before 37 weeks, growth charts use corrected age.',
    weeksLabel: 'Weeks of pregnancy at birth',
    daysLabel: 'Extra days of pregnancy',
    weeks: 'weeks',
    days: 'days',
    range: 'Enter {{min}} to {{max}} weeks, and 0 to 6 days.',
  },
  profile: {
    title: 'Profile',
    saved: '{{name}}’s profile saved',
    ownerOnly: {
      title: 'Only the owner can edit this',
      message: 'Ask the person who invited you to change {{name}}’s details.',
    },
  },
  delete: {
    title: 'Delete {{name}}’s profile?',
    message:
      'Every entry and photo for {{name}} will be deleted, for you and for all caregivers. This can’t be undone.',
    confirm: 'Delete for everyone',
    done: '{{name}}’s profile deleted',
  },
  switcher: {
    openFromMode: '{{title}}. Switch to a baby',
    title: 'Who are you tracking?',
    open: '{{name}}, {{age}}. Switch or add a baby',
    edit: 'Edit {{name}}’s profile',
    selected: 'Selected',
    pregnancy: 'My pregnancy',
    due: 'Due {{date}}',
  },
  empty: {
    title: 'No baby here yet',
    message: 'Add your baby to log feeds, sleep and diapers, or join someone else’s with a code.',
    invite: 'I have an invite',
  },
  missing: {
    title: 'This profile is gone',
    message: 'It was deleted, or is no longer shared with you.',
  },
  download: {
    starting: 'Getting your logs…',
    progress: 'Getting your logs… {{count}} so far',
    offlineTitle: 'Your logs aren’t on this phone yet',
    offlineMessage: 'Connect once to download them. After that, everything works offline.',
  },
};
