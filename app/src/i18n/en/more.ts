export default {
  mode: { label: 'What you’re tracking', cycle: 'Cycle', pregnant: 'Pregnancy', baby: 'Baby' },
  profile: '{{name}}’s profile',
  caregivers: 'Caregivers',
  noCaregivers: 'Invite a partner or family',
  otherMembers_one: 'You and {{count}} other',
  otherMembers_other: 'You and {{count}} others',
  Growth: 'Growth',
  Pumping: 'Pumping',
  Health: 'Health',
  askAi: 'Ask AI',
  export: 'Export',
  import: 'Import',
  premium: 'Premium',
  pastPregnancies: 'Past pregnancies',
  join: 'Join with an invite',
  settings: 'Settings',
  about: {
    title: 'About',
    version: 'Version {{version}}',
    disclaimerTitle: 'Not medical advice',
    disclaimer:
      'Moonwren keeps your records and gives general information. It can’t diagnose, and no clinician has reviewed it. Predictions are estimates, and are not birth control.',
    emergency: 'Worried? Call your doctor or midwife. In an emergency, call your emergency number.',
    creditsTitle: 'Sources and credits',
    growth: {
      title: 'Growth charts',
      summary:
        'WHO Child Growth Standards, © World Health Organization. WHO does not endorse Moonwren.',
    },
    health: {
      title: 'Health information',
      summary:
        'Based on published guidance from the AAP, ACOG, CDC, FDA, NHS, NICE, RCOG and Mayo Clinic, among others.',
    },
    design: {
      title: 'Type and icons',
      summary:
        'Figtree, © The Figtree Project Authors, under the SIL Open Font License. Icons by Lucide.',
    },
  },
};
