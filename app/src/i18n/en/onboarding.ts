export default {
  title: 'What are you tracking?',
  intro: 'You can switch at any time, and nothing is lost when you do.',
  cycle: { title: 'My cycle', summary: 'Periods, phases and the fertile window' },
  pregnant: { title: 'My pregnancy', summary: 'Each week, symptoms and wellness' },
  baby: { title: 'My baby', summary: 'Feeds, sleep, diapers, growth and health' },
  invite: { title: 'I have an invite', summary: 'Help care for someone’s baby' },
  signOut: 'Use a different email',
};
