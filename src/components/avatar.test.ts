import { getInitials } from './avatar';

test.each([
  ['Bella Ortiz', 'BO'],
  ['Julia Marie Kent', 'JK'],
  ['mom', 'M'],
  ['Nora 🌻 Fields 🌻', 'NF'],
  ['🌻Nora', 'N'],
  ['𠮷田 太郎', '𠮷太'],
  ['+1 202 555 0143', ''],
])('the initials of %s are "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
