import type { ContactRow } from '../../../src/services/contacts';
import {
  createContactRows,
  type ContactDetails,
} from '../../../test/fakes/builders';

const CONTACT_COUNT = 200;

const FEATURED_CONTACTS: ContactDetails[] = [
  {
    name: 'Bella Ortiz',
    phones: ['+1 415 555 0134'],
    emails: ['bella.ortiz@example.com'],
    messengers: ['whatsapp'],
  },
  {
    name: 'Marcus Chen',
    company: 'Northwind Studio',
    phones: [
      { value: '+1 415 555 0177', isDefault: true },
      { value: '+1 628 555 0142', label: 'Work' },
      { value: '+1 510 555 0119', label: 'Home' },
    ],
    emails: [{ value: 'marcus@northwind.example', label: 'Work' }],
    messengers: ['whatsapp', 'signal', 'telegram'],
  },
  {
    name: 'Mom',
    phones: ['+1 503 555 0101', '+15035550101'],
    messengers: ['whatsapp'],
  },
  { name: 'Priya Nair', phones: ['+44 7700 900123'], messengers: ['signal'] },
  { name: 'Priya Nair', emails: ['priya.nair@example.org'] },
  { name: 'Zoë Müller', nickname: 'Zo', phones: ['+1 212 555 0166'] },
  { name: 'José Álvarez', phones: ['+1 305 555 0188'] },
  { name: '李明', phones: ['+1 646 555 0155'] },
  { name: 'Dr. Alexandria Montgomery-Featherstonehaugh (dentist)' },
  { name: 'Prepaid credit', phones: ['*135#'] },
  { name: null, phones: ['+1 415 555 0199'] },
];

// The list lengths are coprime, so names do not repeat. No first name starts with B.
// prettier-ignore
const FIRST_NAMES = [
  'Aisha', 'Alex', 'Amara', 'Anna', 'Carlos', 'Chloe', 'Daniel', 'Diego', 'Elena',
  'Emma', 'Farah', 'Felix', 'Grace', 'Hana', 'Henry', 'Ines', 'Ivan', 'Jamal',
  'Julia', 'Kenji', 'Laura', 'Liam', 'Maya', 'Nadia', 'Noah', 'Oscar', 'Paulo',
  'Quinn', 'Rosa', 'Sam', 'Sofia', 'Tariq', 'Tessa', 'Uma', 'Victor', 'Wendy', 'Yusuf',
];
// prettier-ignore
const LAST_NAMES = [
  'Adams', 'Baker', 'Castro', 'Dubois', 'Evans', 'Fischer', 'Garcia', 'Haddad',
  'Ito', 'Jensen', 'Kim', 'Larsen', 'Moreau', 'Nguyen', 'Okafor', 'Patel', 'Rossi',
  'Silva', 'Tanaka', 'Usman', 'Vargas', 'Walsh', 'Young',
];
const AREA_CODES = ['206', '312'];

function generateContact(index: number): ContactDetails {
  const firstName = FIRST_NAMES[index % FIRST_NAMES.length];
  const lastName = LAST_NAMES[index % LAST_NAMES.length];
  const areaCode = AREA_CODES[Math.floor(index / 100)];
  const address = `${firstName}.${lastName}@example.com`.toLowerCase();
  return {
    name: `${firstName} ${lastName}`,
    phones: [`+1 ${areaCode} 555 0${100 + (index % 100)}`],
    emails: index % 3 === 0 ? [address] : [],
    messengers: index % 8 === 0 ? ['whatsapp'] : [],
  };
}

export function createSampleContactRows(): ContactRow[] {
  return Array.from(
    { length: CONTACT_COUNT },
    (_, index) => FEATURED_CONTACTS[index] ?? generateContact(index),
  ).flatMap((contact, index) =>
    createContactRows({ ...contact, id: index + 1 }),
  );
}
