/** The fictional members. dev/logins.js has passwords for the first three. */
export const MEMBERS = [
  { userId: 'ines', displayName: 'Inès Laurent', bio: 'Slow trains, small kitchens.' },
  { userId: 'tomas', displayName: 'Tomás Oliveira', bio: 'Marine biologist. Happiest on a ferry.' },
  { userId: 'amara', displayName: 'Amara Diallo', bio: 'I review your discoveries at Wendwell.' },
  { userId: 'mara', displayName: 'Mara Kovač', bio: 'Walking across one mountain range a year.' },
  { userId: 'wayan', displayName: 'Wayan Sudiarta', bio: 'Born in Ubud. Ask me where to eat.' },
  { userId: 'yuki', displayName: 'Yuki Tanabe', bio: 'Architect, drawn to old timber houses.' },
  { userId: 'freya', displayName: 'Freya MacLeod', bio: 'Birds first, breakfast second.' },
  { userId: 'omar', displayName: 'Omar Haddad', bio: 'Cycling between cooperatives with a tent.' },
];
