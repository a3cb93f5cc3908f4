rules_version = '2';

// Whatever is not allowed here is denied, so other collections are the server's alone.
service cloud.firestore {
  match /databases/{database}/documents {
    // A token outlives a revocation by up to an hour, so the user's document decides.
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isActiveUser() {
      return request.auth != null
        && getCaller().status == 'active'
        && request.auth.token.get('deviceId', '') in getCaller().devices;
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId && isActiveUser();
    }

    function hasRole(role) {
      return isActiveUser()
        && role in request.auth.token.get('roles', [])
        && role in getCaller().roles;
    }

    function isPaged() {
      return request.query.limit <= 500;
    }

    function changesOnly(fieldNames) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fieldNames);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function hasValidPointFields(point) {
      return isText(point.name, 80)
        && isText(point.address, 200)
        && point.lat is number && point.lat >= -90 && point.lat <= 90
        && point.lng is number && point.lng >= -180 && point.lng <= 180
        && point.geohash is string && point.geohash.matches('[0-9b-hjkmnp-z]{10}')
        && point.searchTokens is list && point.searchTokens.size() <= 80
        && point.searchTokens.join('').matches('[a-z0-9]{0,960}');
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['fullName', 'language'])
        && isText(request.resource.data.fullName, 80)
        && request.resource.data.language in ['vi', 'en'];
    }

    match /wallets/{walletId} {
      allow get: if isUser(resource.data.ownerId);
      allow list: if isUser(resource.data.ownerId) && isPaged();
    }

    match /transactions/{transactionId} {
      allow get: if isUser(resource.data.ownerId);
      allow list: if isUser(resource.data.ownerId) && isPaged();
    }

    match /paymentPoints/{pointId} {
      function canReadPaymentPoint() {
        return isActiveUser()
          && (resource.data.isListed == true || resource.data.ownerId == request.auth.uid);
      }

      allow get: if canReadPaymentPoint();
      allow list: if canReadPaymentPoint() && isPaged();
      allow update: if isUser(resource.data.ownerId)
        && hasRole('merchant')
        && changesOnly(['name', 'category', 'address', 'lat', 'lng', 'geohash', 'searchTokens'])
        && hasValidPointFields(request.resource.data)
        && request.resource.data.category in ['store', 'school', 'hospital', 'transport', 'public'];

      match /private/till {
        allow get: if isUser(get(/databases/$(database)/documents/paymentPoints/$(pointId)).data.ownerId);
      }
    }

    match /orders/{orderId} {
      allow get: if isUser(resource.data.ownerId);
      allow list: if isUser(resource.data.ownerId) && isPaged();
    }

    match /paymentRequests/{paymentRequestId} {
      allow list: if isUser(resource.data.holderId) && isPaged();
    }

    match /merchantApprovals/{approvalId} {
      allow list: if isUser(resource.data.holderId) && isPaged();
    }

    function isAdminOf(point) {
      return hasRole('pointAdmin') && request.auth.uid in point.adminIds;
    }

    function administersPoint(pointId) {
      return isAdminOf(get(/databases/$(database)/documents/identificationPoints/$(pointId)).data);
    }

    match /roleRequests/{userId} {
      allow get: if isUser(userId);
    }

    match /identificationPoints/{pointId} {
      function canReadPoint() {
        return (isActiveUser() && resource.data.isListed == true) || isAdminOf(resource.data);
      }

      allow get: if canReadPoint();
      allow list: if canReadPoint() && isPaged();
      allow update: if isAdminOf(resource.data)
        && changesOnly(['name', 'address', 'lat', 'lng', 'geohash', 'searchTokens'])
        && hasValidPointFields(request.resource.data);

      match /codes/poster {
        allow get: if administersPoint(pointId);
      }

      match /members/{memberId} {
        allow get: if administersPoint(pointId);
        allow list: if administersPoint(pointId) && isPaged();
      }

      match /visits/{visitId} {
        allow get: if administersPoint(pointId);
        allow list: if administersPoint(pointId) && isPaged();
      }
    }

    match /checkIns/{checkInId} {
      function canReadCheckIn() {
        return isUser(resource.data.userId) || administersPoint(resource.data.idPointId);
      }

      allow get: if canReadCheckIn();
      allow list: if canReadCheckIn() && isPaged();
    }

    match /cards/{cardId} {
      allow get: if isUser(resource.data.ownerId);
      allow list: if isUser(resource.data.ownerId) && isPaged();
    }

    match /cardIssues/{cardId} {
      allow list: if isUser(resource.data.issuerId) && hasRole('cardIssuer') && isPaged();
    }

    match /biometricTemplates/{templateId} {
      allow get: if isUser(resource.data.userId);
      allow list: if isUser(resource.data.userId) && isPaged();
    }

    match /bankAccounts/{bankAccountId} {
      allow get: if isUser(resource.data.ownerId);
      allow list: if isUser(resource.data.ownerId) && isPaged();
    }

    match /receivables/{walletId} {
      allow get: if isUser(resource.data.ownerId);
      allow list: if isUser(resource.data.ownerId) && isPaged();
    }
  }
}
