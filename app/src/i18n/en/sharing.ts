export default {
  title: 'Caregivers',
  ownerIntro: 'Caregivers see and log {{name}}’s care. They never see your cycle or pregnancy.',
  caregiverIntro: 'Everyone here sees {{name}}’s care. Only the owner can invite or remove people.',
  offline: 'Needs connection. Go online to change who has access.',
  member: {
    you: 'You',
    namedYou: '{{name}} (you)',
    owner: 'Owner',
    caregiver: 'Caregiver',
    joined: 'Joined {{date}}',
  },
  remove: {
    action: 'Remove',
    label: 'Remove {{name}}',
    title: 'Remove {{name}}?',
    message: 'They lose access right away. What they logged stays with {{babyName}}.',
    pausedMessage:
      'They lose access right away. What they logged while sharing was paused will be lost, unless you renew first.',
    done: '{{name}} was removed',
  },
  leave: {
    action: 'Leave',
    title: 'Stop caring for {{name}} here?',
    message:
      'The logs will be cleared from this phone, and you’ll need a new invite to come back. What you logged stays with {{name}}.',
    unsentMessage:
      'The logs will be cleared from this phone, and you’ll need a new invite to come back. Entries for {{name}} that haven’t been sent will be lost.',
    done: 'You left {{name}}’s caregivers',
  },
  invite: {
    create: 'Create invite',
    createAnother: 'Create another invite',
    title: 'Invite code',
    terms: 'For one person. Expires {{time}}.',
    revoke: 'Revoke',
    revokeTitle: 'Revoke this invite?',
    revokeMessage: 'No one will be able to join with {{code}}.',
    revoked: 'Invite revoked',
    alreadyClosed: 'That invite was already used, or has expired.',
    loadFailed: 'Your open invites didn’t load.',
    limitReached: 'That’s the most invites for one day. Try again tomorrow.',
    message:
      'Help me care for {{name}} on Moonwren. Open the app, tap “I have an invite” and enter {{code}}. The code works once, until {{date}}.',
  },
  accept: {
    title: 'Join with an invite',
    intro: 'Enter the code you were sent. Joining is free.',
    code: 'Invite code',
    codePlaceholder: 'XXXX-XXXX',
    codeRequired: 'Enter the 8 letters and numbers from your invite.',
    malformed: 'Invite not valid. Check its 8 letters and numbers.',
    notValid: 'Invite not valid. Check the code, or ask for a new one.',
    babyLimit: 'Your account can’t hold another baby. Leave or delete one first.',
    submit: 'Join',
    joining: 'Joining…',
    progress: 'Getting the history… {{count}} entries so far',
    done: 'You can now log for {{name}}',
    donePaused: 'You’ve joined',
  },
  paused: {
    title: 'Sharing is paused.',
    owner: 'Premium has ended. Everyone can keep logging, and it all syncs when you renew.',
    caregiver: 'Keep logging for {{name}}. It all syncs when the owner renews Premium.',
    notDownloaded: 'The baby you joined appears here when the owner renews Premium.',
    renew: 'Renew',
  },
  removed: {
    title: '{{name}} is no longer shared with you.',
    message:
      'You were removed as a caregiver or the profile was deleted, so the logs were cleared from this phone.',
    dismiss: 'Got it',
  },
};
