export const quickMessages = {
  choose: 'Choose a message',
  writeOwn: 'Write my own',
  optedOut: 'This lead asked not to get messages.',
};
