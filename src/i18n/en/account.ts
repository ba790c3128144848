import type { AccountRefusal } from '../../../domain/account/profile';

export const account = {
  yourName: 'Your name',
  workspaceName: 'Workspace name',
  rename: 'Rename the workspace',
  signingIn: 'Signing in',
  leaving: 'Leaving',
  confirmIdentity: 'Confirm that it is you',
  currentPassword: 'Current password',
  codeInstead: 'Email me a code instead',
  profile: {
    title: 'Your profile',
    summary: 'Name, phone and time zone',
    timeZone: 'Time zone',
    timeZoneHint: 'Your daily summary follows this zone.',
  },
  prove: {
    title: 'Prove your address',
    summary: 'With a code that we email you',
    reason:
      'A proved address keeps your account yours. A workspace sends invites and sequence mail only once an Admin has proved theirs. Your password stays the same.',
    action: 'Prove my address',
    done: 'Your address is proved',
  },
  correct: {
    offer: 'Mistyped your address? Correct it',
    title: 'Correct your address',
    explanation: 'You will sign in with the new address. Your password and your leads stay.',
    done: 'Your address is now {{email}}',
  },
  invitations: {
    banner: 'You are invited to join a team',
    title: 'Your invites',
    none: 'No invite is waiting',
    howToJoin: 'To join',
    byDeleting:
      'You can be in one workspace at a time. Export your leads, delete {{name}}, and then tap Join. You can import the leads into the team.',
    byLeaving: 'You can be in one workspace at a time. Leave {{name}}, and then tap Join.',
    export: 'Export my leads',
  },
  password: {
    change: 'Change password',
    set: 'Set a password',
    otherPhones: 'Your other phones will have to sign in again.',
    saved: 'Password saved',
  },
  leave: {
    action: 'Leave the workspace',
    title: 'Leave {{name}}?',
    outcome: 'Your leads and open tasks go to {{heir}}. To come back you will need a new invite.',
    unsent_one: '{{count, number}} change has not reached the server, and will not be saved.',
    unsent_other: '{{count, number}} changes have not reached the server, and will not be saved.',
    confirm: 'Leave',
    onlyAdmin: 'You are the only Admin',
    onlyAdminAdvice: 'First make someone else an Admin, or delete the workspace.',
    openMembers: 'Open Members',
  },
  deletion: {
    warning: 'This cannot be undone.',
    understood: 'I understand what is deleted',
    confirm: 'Delete for good',
  },
  deleteAccount: {
    title: 'Delete my account',
    outcome: 'Your sign-in, profile and notifications are deleted, with any unsent changes.',
    leavesWork:
      'Your leads and open tasks go to {{heir}}. What you logged stays with the workspace.',
    takesWorkspace:
      'You are the only member of {{name}}, so it is deleted too, with every lead and task in it. Export your leads first if you want a copy.',
    done: 'Your account is deleted',
  },
  deleteWorkspace: {
    title: 'Delete the workspace',
    outcome:
      '{{name}} is deleted with every lead, task, timeline and setting in it. All its members lose access at once.',
    advice: 'Export your leads first if you want a copy. Your own account stays.',
    done: '{{name}} is deleted',
  },
  refusals: {
    offline: 'Saving your profile needs a connection. Try again when you have one.',
  } satisfies Record<AccountRefusal, string>,
};
