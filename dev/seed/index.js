import '../functions/requireEmulators.js';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { seedCommunity } from './community/index.js';
import { seedBookings } from './seedBookings.js';
import { seedMembers } from './seedMembers.js';
import { seedFeaturedPlaces, seedGeneratedPlaces } from './seedPlaces.js';

const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT });
const services = { auth: getAuth(app), firestore: getFirestore(app) };

const [featuredCount, generatedCount] = await Promise.all([
  seedFeaturedPlaces(services.firestore),
  seedGeneratedPlaces(services.firestore),
]);
await seedMembers(services);
await seedCommunity(services);
await seedBookings(services, process.env.FAKE_PAYMENT_SERVICE_URL);

console.log(`Seeded ${featuredCount + generatedCount} places.`);
