import auth from './auth.json';
import bookings from './bookings.json';
import common from './common.json';
import explore from './explore.json';
import impact from './impact.json';
import moderation from './moderation.json';
import offlineAreas from './offlineAreas.json';
import pages from './pages.json';
import placeForm from './placeForm.json';
import places from './places.json';
import profile from './profile.json';
import reports from './reports.json';
import social from './social.json';
import submissions from './submissions.json';
import voting from './voting.json';
import widgets from './widgets.json';

export const englishBundles = [
  auth,
  bookings,
  common,
  explore,
  impact,
  moderation,
  offlineAreas,
  pages,
  placeForm,
  places,
  profile,
  reports,
  social,
  submissions,
  voting,
  widgets,
];
