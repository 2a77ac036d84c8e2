export const LANDING_TEXTS = {
  en: {
    tagline:
      'Places that give back, found by travellers. 10% of our revenue funds impact projects.',
    openApp: 'Open in Wendwell',
    getInviteTitle: (inviterName) => `${inviterName} invited you to Wendwell`,
    inviteSummary: 'Find stays, tables and experiences that do good for the people who live there.',
    inviteCodeHint: 'New to the app? Enter this code after you create your account.',
    notFoundTitle: 'This link leads nowhere',
    notFoundSummary: 'It may be incomplete, or point to something that is no longer in the guide.',
    categories: {
      accommodation: 'Stay',
      restaurant: 'Eat',
      activity: 'Activity',
      ngo: 'NGO',
      other: 'Other',
    },
  },
  fr: {
    tagline:
      'Des lieux engagés, dénichés par des voyageurs. 10 % de notre chiffre d’affaires finance des projets à impact.',
    openApp: 'Ouvrir dans Wendwell',
    getInviteTitle: (inviterName) => `${inviterName} vous invite sur Wendwell`,
    inviteSummary: 'Trouvez des séjours, des tables et des activités qui profitent aux habitants.',
    inviteCodeHint: 'Première visite ? Saisissez ce code après avoir créé votre compte.',
    notFoundTitle: 'Ce lien ne mène nulle part',
    notFoundSummary: 'Il est peut-être incomplet, ou son contenu ne figure plus dans le guide.',
    categories: {
      accommodation: 'Dormir',
      restaurant: 'Manger',
      activity: 'Activité',
      ngo: 'ONG',
      other: 'Autre',
    },
  },
};
