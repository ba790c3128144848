export const firstSteps = {
  title: 'First steps: {{done}} of {{total}}',
  dismiss: 'Hide first steps',
  toDo: {
    addLead: 'Enter your first lead',
    contact: 'Call or message them',
    followUp: 'Plan a follow-up',
    import: 'Bring in your client list',
    invite: 'Invite your team',
  },
  done: {
    addLead: 'First lead entered',
    contact: 'First contact made',
    followUp: 'Follow-up planned',
    import: 'Client list brought in',
    invite: 'A colleague has joined',
  },
};
