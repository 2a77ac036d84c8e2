function splitList(text) {
  return text.trim().split(/\s*,\s*/);
}

const REGIONS = [
  {
    countryCodes: 'ES MX GT HN SV NI CR PA CU DO CO VE EC PE BO CL AR UY PY',
    names: `La Ceiba, El Colibrí, Las Abuelas, Tierra Viva, La Milpa, El Molino, Doña Rosa, Raíces,
      Los Arrayanes, La Semilla, Buen Camino, Río Claro, El Telar, La Minga, Cielo Abierto, Don Efraín`,
  },
  {
    countryCodes: 'PT BR AO MZ CV GW ST',
    names: `Beija-Flor, Boa Terra, Dona Celeste, Maré Alta, O Moinho, Sabiá, São João, Ipê Amarelo,
      Três Irmãs, Semente, Vento Sul, Água Doce`,
  },
  {
    countryCodes: 'FR BE LU SN CI ML BF BJ TG GN CM GA CD CG MG NE TD HT',
    names: `Les Tilleuls, La Source, Le Vieux Four, Chez Mariam, L’Hirondelle, Bonne Graine, La Ruche,
      Les Trois Puits, Belle Rive, Le Grenier, Terre Commune, La Calebasse`,
  },
  {
    countryCodes: 'DE AT CH LI',
    names: `Alte Mühle, Lindenhof, Sonnenwinkel, Kornblume, Am Brunnen, Grünspecht, Wegwarte,
      Apfelgarten, Zum Storch, Waldrand`,
  },
  {
    countryCodes: 'IT SM',
    names: `Il Frantoio, La Ginestra, Nonna Ada, Terra Madre, Le Rondini, Il Gelso, Buon Seme,
      La Sorgente, Due Ulivi, Pietra Viva`,
  },
  {
    countryCodes: 'KE TZ UG RW BI',
    names: 'Pamoja, Tumaini, Mama Neema, Mbuyu, Upendo, Harambee, Jua Kali, Msitu, Amani, Twiga',
  },
  {
    countryCodes: 'ID MY BN',
    names: 'Beringin, Ibu Sari, Padi Emas, Gotong Royong, Kenanga, Bambu Kuning, Pelangi, Lestari',
  },
  {
    countryCodes: 'IN NP BD LK PK BT',
    names:
      'Neem Tree, Amma’s, Banyan, Charkha, Gulmohar, Monsoon, Sahyog, Tulsi, Mango Grove, Asha',
  },
  {
    countryCodes: 'MA DZ TN EG JO LB OM SA AE IQ PS',
    names: 'Zitoun, Al Nakhil, Yasmine, Umm Salma, Baraka, Al Waha, Rumman, Sabil, Al Bustan, Nour',
  },
];

const DEFAULT_NAMES = splitList(`Old Mill, Kingfisher, Three Sisters, Wild Honey, Common Ground,
  Stone Bridge, Morning Market, Long Table, Blue Door, Heron, Open Gate, Good Harvest, Red Clay,
  Lantern, Footpath, Swallow’s Nest, Little Orchard, Deep Roots, Two Wells, Firefly, Second Spring,
  Weaver’s Lane, First Light, Potter’s Yard, Slow River, Seven Hearths, Green Roof, Neighbours’`);

/** Returns names that suit the language of `countryCode`. */
export function getLocalNames(countryCode) {
  const region = REGIONS.find(({ countryCodes }) => countryCodes.includes(countryCode));
  return region ? splitList(region.names) : DEFAULT_NAMES;
}

/** For each category, the last word of a name and the sentence that opens its description. */
export const OPENINGS_BY_CATEGORY = {
  accommodation: {
    Guesthouse:
      'A guesthouse of {count} rooms around a quiet yard, a short walk from the centre of {town}.',
    Homestay: 'A family in {town} has shared its home and its table with travellers since {year}.',
    'Eco-Lodge':
      'A small lodge on the edge of {town}, with {count} cabins and a footpath at the gate.',
    'Farm Stay':
      'Sleep on a working farm outside {town}, and help with the morning round if you like.',
    Hostel: 'A former school in {town} that residents turned into a friendly hostel in {year}.',
  },
  restaurant: {
    Kitchen: 'Home cooking from around {town}, served at {count} tables until the pots are empty.',
    Café: 'A corner café where half of {town} seems to stop for breakfast.',
    Canteen: 'One dish of the day, eaten at shared tables with the people who work in {town}.',
    Bakery:
      'The ovens have been lit before dawn since {year}, for breads that {town} had nearly forgotten.',
    'Supper Club':
      'Twice a week, {count} guests eat whatever the market in {town} did best that day.',
  },
  activity: {
    Walks:
      'Residents lead groups of up to {count} through the parts of {town} that tour buses miss.',
    'Cycle Tours': 'Half-day rides on rebuilt bicycles, along the back roads around {town}.',
    'Cooking Class':
      'Shop at the market in {town}, then cook {count} dishes in your teacher’s own kitchen.',
    'Craft Workshop': 'Learn the first steps of a craft from people in {town} who live by it.',
    'Birding Trail': 'Early outings with a guide who has counted the birds of {town} since {year}.',
  },
  ngo: {
    Trust: 'Neighbours founded this trust in {year} to look after the land around {town}.',
    'Youth Project':
      'An after-school centre in {town} that opens its doors to visitors one afternoon a week.',
    'Tree Nursery': 'Volunteers raise {count} native species for the streets and slopes of {town}.',
    'Women’s Collective':
      'Women from {town} have pooled their savings and skills here since {year}.',
  },
  other: {
    Market: 'A weekly market in {town} where every stallholder made or grew what they sell.',
    'Refill Shop':
      'Fill your bottle for free and stock up without packaging in the middle of {town}.',
    'Repair Studio':
      'Torn packs and worn boots have left this {town} workshop mended since {year}.',
    Bookshop:
      'An independent bookshop that publishes the writers of {town} and hosts their readings.',
  },
};

/** Sentences that back up each impact tag. */
export const CLAIMS_BY_IMPACT_TAG = {
  'local-owned': [
    'The owners grew up in the next street, and what you spend stays in the area.',
    'It has belonged to the same local family for three generations.',
  ],
  'eco-built': [
    'The building is made of earth and salvaged timber, and needs no air conditioning.',
    'Nearly every beam, tile and door had an earlier life somewhere else.',
  ],
  'community-project': [
    'A residents’ meeting decides each year what the surplus will pay for.',
    'Its income keeps a homework club and a shared garden going.',
  ],
  cooperative: [
    'Everyone who works here owns an equal share and has one vote.',
    'It is run by its {count} members, who divide the profit between them.',
  ],
  'fair-wages': [
    'Staff have year-round contracts and earn well above the local minimum.',
    'Wages are posted on the wall, and tips are shared equally.',
  ],
  'job-training': [
    'Each year {count} young people finish a paid apprenticeship here.',
    'It gives a first job and a reference to people who struggled to find either.',
  ],
  'renewable-energy': [
    'Panels on the roof supply all of its power and hot water.',
    'It makes more electricity than it uses and gives the rest to the clinic.',
  ],
  organic: [
    'The produce is grown without pesticides, much of it from saved seed.',
    'Its suppliers farm organically and take the scraps back as compost.',
  ],
  'fair-trade': [
    'Producers set their own prices and are paid before the harvest.',
    'Coffee, tea and cocoa come straight from growers’ cooperatives.',
  ],
  regional: [
    'Almost nothing travels more than fifty kilometres to get here.',
    'A map by the door shows the farm behind every ingredient.',
  ],
  'wildlife-protection': [
    'Part of the income pays rangers to guard nesting sites nearby.',
    'It funds the care and release of injured wild animals.',
  ],
  'cultural-heritage': [
    'Older residents are paid to pass on skills that were close to being lost.',
    'It records local songs, recipes and stories, and teaches them to children.',
  ],
  'natural-heritage': [
    'Visitors’ money has restored {count} hectares of native habitat so far.',
    'The team maintains the old paths, so that the land beside them can recover.',
  ],
};

export const IMPACT_TAGS_BY_CATEGORY = {
  accommodation: ['local-owned', 'eco-built', 'renewable-energy', 'fair-wages', 'job-training'],
  restaurant: ['cooperative', 'organic', 'regional', 'fair-trade', 'job-training'],
  activity: ['local-owned', 'fair-wages', 'cultural-heritage', 'natural-heritage'],
  ngo: ['community-project', 'job-training', 'wildlife-protection', 'natural-heritage'],
  other: ['cooperative', 'community-project', 'renewable-energy', 'fair-wages'],
};
