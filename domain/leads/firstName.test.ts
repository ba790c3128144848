import { firstNameOf } from './firstName';

test.each([
  ['Kiran Rao', 'Kiran'],
  ['Dr. Anjali Mehta', 'Anjali'],
  ['Dr.Anjali Mehta', 'Anjali'],
  ['Dr (Mrs) Anjali Mehta', 'Anjali'],
  ['Smt Kavita Joshi', 'Kavita'],
  ['Sri Ramesh Kumar', 'Ramesh'],
  ['Advocate Rahul Jain', 'Rahul'],
  ['K. Ramesh', 'Ramesh'],
  ['K.S. Ramesh Kumar', 'Ramesh'],
  ['AK Ramesh', 'Ramesh'],
  ['Md. Irfan Khan', 'Irfan'],
  ['डॉ. अंजलि मेहता', 'अंजलि'],
  ['डॉ० अंजलि मेहता', 'अंजलि'],
  ['श्रीमती सुनीता शर्मा', 'सुनीता'],
  ['के. रमेश', 'रमेश'],
  ['एस के रमेश', 'रमेश'],
])('titles and initials are passed over: %s is %s', (fullName, greeted) => {
  expect(firstNameOf(fullName)).toBe(greeted);
});

test.each([
  ['Dr. Mehta', 'Dr. Mehta'],
  ['Mr R. K. Sharma', 'Mr Sharma'],
  ['श्री शर्मा', 'श्री शर्मा'],
])('a lone name keeps its title: %s is %s', (fullName, greeted) => {
  expect(firstNameOf(fullName)).toBe(greeted);
});

test.each([
  ['OM PRAKASH', 'Om'],
  ['kiran rao', 'Kiran'],
  ['DeShawn Lobo', 'DeShawn'],
])('a name typed in one case gets a capital: %s is %s', (fullName, greeted) => {
  expect(firstNameOf(fullName)).toBe(greeted);
});

test.each([
  ['Anita Pandit', 'Anita'],
  ['अनीता पंडित', 'अनीता'],
  ['Suresh MS', 'Suresh'],
  ['MS Ramesh', 'Ramesh'],
])('a surname or initials are not taken for a title: %s is %s', (fullName, greeted) => {
  expect(firstNameOf(fullName)).toBe(greeted);
});

test('a firm is greeted by its whole name', () => {
  expect(firstNameOf('M/s. Sharma Traders')).toBe('Sharma Traders');
});

test('someone known only by initials is greeted by them', () => {
  expect(firstNameOf('K. R.')).toBe('K. R.');
});

test.each(['+91 98765 43210', 'kiran77@example.com'])('%s is no name', address => {
  expect(firstNameOf(address)).toBeNull();
});
