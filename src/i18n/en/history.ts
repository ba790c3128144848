export const history = {
  neverRead: 'Earlier history is not on this phone. It will load when you are online.',
  asOf: 'May be behind. Last read: {{when}}',
  behind: 'This lead has changed, so entries may be missing here. Last read: {{when}}.',
};
