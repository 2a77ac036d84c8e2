const PASSWORD = 'wendwell-dev';

/** Accounts that the seed creates in the Auth emulator. */
export const LOGINS = {
  traveller: {
    userId: 'ines',
    email: 'traveller@wendwell.test',
    password: PASSWORD,
    description: 'Traveller with 4 published places',
  },
  voter: {
    userId: 'tomas',
    email: 'voter@wendwell.test',
    password: PASSWORD,
    description: 'Contributor who may vote',
  },
  moderator: {
    userId: 'amara',
    email: 'moderator@wendwell.test',
    password: PASSWORD,
    description: 'Moderator',
  },
};
