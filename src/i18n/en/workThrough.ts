export const workThrough = {
  position: 'Lead {{position, number}} of {{total, number}}',
  lately: 'Recent activity',
  noPhone: 'This lead has no phone number. Open it to reach them another way, or skip it.',
  skip: 'Skip',
  next: 'Next lead',
  callAgain: 'Call again',
  allDone: 'All done for today',
  endOfList: 'That is the end of the list',
  tally: '{{called, number}} called, {{skipped, number}} skipped',
  returnToSkipped: 'Go through the skipped ones',
  backHome: 'Back to Home',
};
