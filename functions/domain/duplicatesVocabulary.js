// All words are in normalizeText's form.

function splitWords(text) {
  return text.trim().split(/\s+/);
}

/** Articles, prepositions and conjunctions. */
export const STOP_WORDS = new Set(
  splitWords(`
    the of and at on in for from  le la les l de du des d et au aux chez  el los las del y
    il lo di dei della da do dos  der die das und zum zur am  het van
  `),
);

/** Words that say nothing about which place is meant. */
export const FILLER_WORDS = new Set(
  splitWords(
    'st saint house casa maison state historic historical world heritage site unesco ltd inc gmbh sarl ev',
  ),
);

/** Words for the type of a place. People use the words of one type interchangeably. */
const WORDS_BY_PLACE_TYPE = {
  lodging: `hotel hostel hostal motel inn lodge ecolodge guesthouse guest homestay resort pension
    pousada auberge albergue albergo gite riad ryokan apartments suites rooms cottages bungalows
    villa villas bnb bed breakfast`,
  campsite: 'camp camping campsite campground',
  restaurant: `restaurant restaurante ristorante resto cafe caffe cafeteria coffee bistro bistrot
    brasserie trattoria osteria pizzeria taqueria taverna warung kitchen diner grill eatery bakery`,
  bar: 'bar pub tavern club lounge brewery',
  shop: 'shop store boutique tienda laden',
  market: 'market marche mercado mercato markt',
  museum: 'museum musee museo museu',
  gallery: 'gallery galerie galeria galleria',
  theatre: 'theatre theater teatro cinema',
  church: `church cathedral basilica chapel abbey mission eglise cathedrale iglesia catedral chiesa
    igreja kirche`,
  temple: 'temple shrine pagoda wat pura',
  mosque: 'mosque mosquee masjid',
  castle: 'castle chateau castillo castello schloss fort fortress palace palais palacio palazzo',
  tower: 'tower tour torre turm',
  park: 'park parc parque parco garden gardens jardin',
  beach: 'beach plage playa praia',
  centre: 'centre center centro zentrum',
  organisation: `association asociacion associazione verein foundation fondation fundacion
    cooperative cooperativa coop society ngo`,
};

export const PLACE_TYPES_BY_WORD = new Map(
  Object.entries(WORDS_BY_PLACE_TYPE).flatMap(([placeType, words]) =>
    splitWords(words).map((word) => [word, placeType]),
  ),
);
