const TEXTS_BY_LANGUAGE = {
  en: ({ placeName, actorName }) => ({
    followeePublished: ['New discovery', `${actorName} added ${placeName} to the guide.`],
    placePublished: ['Your place is in the guide', `Travellers can now find ${placeName}.`],
    placeRejected: ['Your place wasn’t added', `See why ${placeName} wasn’t accepted.`],
    placeUnpublished: ['Your place left the guide', `See why ${placeName} was unpublished.`],
    bookingRequested: ['Request sent', `We’ll tell you when ${placeName} answers.`],
    bookingConfirmed: ['Booking confirmed', `${placeName} is expecting you.`],
    bookingDeclined: [
      'Booking declined',
      `${placeName} can’t take your booking. You’ll be refunded in full.`,
    ],
    bookingCancelled: ['Booking cancelled', `Your request for ${placeName} is cancelled.`],
    paymentRefunded: ['Refund on its way', `We’ve refunded your payment for ${placeName}.`],
  }),
  fr: ({ placeName, actorName }) => ({
    followeePublished: ['Nouvelle découverte', `${actorName} a ajouté ${placeName} au guide.`],
    placePublished: [
      'Votre lieu est dans le guide',
      `Les voyageurs peuvent maintenant découvrir ${placeName}.`,
    ],
    placeRejected: [
      'Votre lieu n’a pas été retenu',
      `Consultez le motif du refus de ${placeName}.`,
    ],
    placeUnpublished: [
      'Votre lieu a quitté le guide',
      `Consultez le motif du retrait de ${placeName}.`,
    ],
    bookingRequested: ['Demande envoyée', `Nous vous préviendrons dès que ${placeName} répondra.`],
    bookingConfirmed: ['Réservation confirmée', `${placeName} vous attend.`],
    bookingDeclined: [
      'Réservation refusée',
      `${placeName} ne peut pas vous accueillir. Votre paiement sera intégralement remboursé.`,
    ],
    bookingCancelled: ['Réservation annulée', `Votre demande pour ${placeName} est annulée.`],
    paymentRefunded: [
      'Remboursement en route',
      `Nous avons remboursé votre paiement pour ${placeName}.`,
    ],
  }),
};

export function getPushText(notification, language) {
  const [title, body] = TEXTS_BY_LANGUAGE[language](notification)[notification.kind];
  return { title, body };
}
