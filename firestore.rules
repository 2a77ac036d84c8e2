rules_version = '2';

// Whatever is not allowed here is denied. Limits repeat those in functions/domain/, and the tests in
// test/rules/ check that they agree.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collectionId, documentId) {
      return /databases/$(database)/documents/$(collectionId)/$(documentId);
    }

    function getData(collectionId, documentId) {
      return get(getPath(collectionId, documentId)).data;
    }

    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    // An ID token outlives its account by up to an hour.
    function isActiveUser(userId) {
      return isUser(userId) && !exists(getPath('deletedUsers', userId));
    }

    // For ids of the form {userId}_{otherId}. Also holds when the document does not exist.
    function isPairOwner(pairId) {
      return isUser(pairId.split('_')[0]);
    }

    // The claim outlives its revocation by up to an hour, so users.role must agree.
    function isModerator() {
      return isSignedIn()
        && request.auth.token.get('role', null) == 'moderator'
        && getData('users', request.auth.uid).role == 'moderator';
    }

    function isVoter() {
      return isSignedIn() && getData('users', request.auth.uid).publishedPlaceCount >= 5;
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isOptionalText(value, maxLength) {
      return value == null || isText(value, 0, maxLength);
    }

    function isOptionalWebUrl(value) {
      return value == null || (isText(value, 1, 500) && value.matches('https?://[^\\s]+'));
    }

    function isOwnPhoto(photoUrl) {
      return photoUrl.matches('/photos/[\\w-]+')
        && getData('photos', photoUrl.split('/')[2]).ownerId == request.auth.uid;
    }

    match /placeIndex/manifest {
      allow get: if true;
    }

    match /placeIndexShards/{shardId} {
      allow read: if true;
    }

    match /donations/{donationId} {
      allow read: if true;
    }

    match /users/{userId} {
      function isValidProfileChange(profile) {
        return profile.diff(resource.data).affectedKeys().hasOnly(['displayName', 'bio', 'avatarUrl'])
          && isText(profile.displayName, 2, 40)
          && isOptionalText(profile.bio, 160)
          && (profile.avatarUrl in [null, resource.data.avatarUrl] || isOwnPhoto(profile.avatarUrl));
      }

      allow get: if true;
      allow list: if isSignedIn();
      allow update: if isActiveUser(userId) && isValidProfileChange(request.resource.data);
    }

    match /userSettings/{userId} {
      function isValidInviteCode(code) {
        let storedCode = resource == null ? null : resource.data.get('inviteCode', null);
        return code == storedCode
          || (storedCode == null && getAfter(getPath('invites', code)).data.inviterId == userId);
      }

      function areValidSettings(settings) {
        let topics = settings.get('disabledNotificationTopics', []);
        return settings.keys().hasOnly(['disabledNotificationTopics', 'notificationsReadAt', 'inviteCode'])
          && topics.size() <= 3
          && topics.hasOnly(['following', 'submissions', 'bookings'])
          && settings.get('notificationsReadAt', request.time) is timestamp
          && isValidInviteCode(settings.get('inviteCode', null));
      }

      allow get: if isUser(userId);
      allow create, update: if isActiveUser(userId) && areValidSettings(request.resource.data);
    }

    match /invites/{code} {
      function isValidInvite(invite) {
        return hasExactFields(invite, ['inviterId', 'createdAt'])
          && invite.createdAt == request.time
          && code.matches('[2-9A-HJ-NP-Z]{8}')
          && getAfter(getPath('userSettings', invite.inviterId)).data.inviteCode == code;
      }

      allow get: if isUser(resource.data.inviterId);
      allow create: if isActiveUser(request.resource.data.inviterId)
        && isValidInvite(request.resource.data);
    }

    match /places/{placeId} {
      function areImpactTags(tags) {
        return tags.toSet().size() == tags.size() && tags.hasOnly([
          'local-owned', 'eco-built', 'community-project', 'cooperative', 'fair-wages', 'job-training',
          'renewable-energy', 'organic', 'fair-trade', 'regional', 'wildlife-protection',
          'cultural-heritage', 'natural-heritage'
        ]);
      }

      function hasValidContent(place) {
        return isText(place.name, 2, 80)
          && place.category in ['accommodation', 'restaurant', 'activity', 'ngo', 'other']
          && isText(place.description, 30, 2000)
          && areImpactTags(place.impactTags)
          && isOptionalWebUrl(place.website)
          && isOptionalWebUrl(place.partnerUrl)
          && place.bookingMode == (place.partnerUrl == null ? 'none' : 'partner_link');
      }

      function hasValidLocation(place) {
        return place.lat >= -90 && place.lat <= 90
          && place.lng >= -180 && place.lng <= 180
          && place.geohash.matches('[0-9b-hjkmnp-z]{1,12}')
          && isText(place.address, 1, 200)
          && isText(place.town, 0, 80)
          && place.countryCode.matches('[A-Z]{2}');
      }

      // The rules language has no loops.
      function areOwnPhotos(photoUrls) {
        let photoCount = photoUrls.size();
        return photoUrls is list && photoCount <= 6
          && isOwnPhoto(photoUrls[0])
          && (photoCount < 2 || isOwnPhoto(photoUrls[1]))
          && (photoCount < 3 || isOwnPhoto(photoUrls[2]))
          && (photoCount < 4 || isOwnPhoto(photoUrls[3]))
          && (photoCount < 5 || isOwnPhoto(photoUrls[4]))
          && (photoCount < 6 || isOwnPhoto(photoUrls[5]));
      }

      function isValidSubmission(place) {
        return placeId.matches('[A-Za-z0-9][\\w-]{0,127}')
          && hasExactFields(place, [
            'name', 'category', 'description', 'impactTags', 'lat', 'lng', 'geohash', 'address', 'town',
            'countryCode', 'website', 'partnerUrl', 'bookingMode', 'photoUrls', 'status', 'submittedBy',
            'createdAt'
          ])
          && place.status == 'pending'
          && place.createdAt == request.time
          && hasValidContent(place)
          && hasValidLocation(place)
          && areOwnPhotos(place.photoUrls);
      }

      // A retried submission needs to tell a missing place from a refused read.
      allow get: if resource == null;
      allow read: if resource.data.status == 'published'
        || isUser(resource.data.submittedBy)
        || (resource.data.status == 'pending' && isVoter())
        || isModerator();
      allow create: if isActiveUser(request.resource.data.submittedBy)
        && isValidSubmission(request.resource.data);
    }

    match /{placePath=**}/votes/{voterId} {
      allow read: if isUser(resource.data.voterId) || isModerator();
    }

    match /favourites/{favouriteId} {
      function isValidFavourite(favourite) {
        return hasExactFields(favourite, ['userId', 'placeId', 'createdAt'])
          && favouriteId == favourite.userId + '_' + favourite.placeId
          && favourite.createdAt == request.time
          && getData('places', favourite.placeId).status == 'published';
      }

      allow read: if isSignedIn();
      allow create, update: if isActiveUser(request.resource.data.userId)
        && isValidFavourite(request.resource.data);
      allow delete: if isPairOwner(favouriteId);
    }

    match /follows/{followId} {
      function isValidFollow(follow) {
        return hasExactFields(follow, ['followerId', 'followeeId', 'createdAt'])
          && followId == follow.followerId + '_' + follow.followeeId
          && follow.followerId != follow.followeeId
          && follow.createdAt == request.time
          && exists(getPath('users', follow.followeeId))
          && !exists(getPath('blocks', followId))
          && !exists(getPath('blocks', follow.followeeId + '_' + follow.followerId));
      }

      allow read: if isSignedIn();
      allow create, update: if isActiveUser(request.resource.data.followerId)
        && isValidFollow(request.resource.data);
      allow delete: if isPairOwner(followId);
    }

    match /reports/{reportId} {
      function isValidReport(report) {
        let place = getData('places', report.placeId);
        return hasExactFields(report, ['placeId', 'reporterId', 'reason', 'comment', 'status', 'createdAt'])
          && reportId == report.reporterId + '_' + report.placeId
          && report.reason in ['not_authentic', 'no_positive_impact', 'closed', 'wrong_info', 'inappropriate']
          && isOptionalText(report.comment, 500)
          && report.status == 'open'
          && report.createdAt == request.time
          && place.status == 'published'
          && place.submittedBy != report.reporterId;
      }

      allow get: if isPairOwner(reportId);
      allow read: if isUser(resource.data.reporterId) || isModerator();
      allow create: if isActiveUser(request.resource.data.reporterId)
        && isValidReport(request.resource.data);
    }

    match /feed/{itemId} {
      allow read: if isUser(resource.data.ownerId);
    }

    match /notifications/{notificationId} {
      allow read: if isUser(resource.data.userId);
    }

    match /deviceTokens/{tokenHash} {
      allow read: if isUser(resource.data.userId);
    }

    match /blocks/{blockId} {
      allow get: if isPairOwner(blockId);
      allow list: if isUser(resource.data.blockerId);
    }

    match /inviteAcceptances/{userId} {
      allow get: if isUser(userId);
    }

    match /visitConfirmations/{confirmationId} {
      allow get: if isPairOwner(confirmationId);
      allow list: if isUser(resource.data.userId);
    }

    match /bookings/{bookingId} {
      allow get: if isSignedIn() && resource == null;
      allow read: if isUser(resource.data.userId) || isModerator();
    }

    match /reviewQueue/{placeId} {
      allow read: if isModerator();
    }

    match /reportQueue/{placeId} {
      allow read: if isModerator();
    }

    match /auditLog/{entryId} {
      allow read: if isModerator();
    }
  }
}
