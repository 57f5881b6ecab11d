rules_version = '2';

// Functions write everything except the three client writes below. A path without a match is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.token.userId)).data;
    }

    function getJob(jobId) {
      return get(/databases/$(database)/documents/jobs/$(jobId)).data;
    }

    // A revoked ID token stays valid for up to an hour, so the user document decides, not the claims.
    function isActive() {
      return request.auth != null && getCaller().active && getCaller().role == request.auth.token.role;
    }

    function isOwner(userId) {
      return request.auth != null && request.auth.token.userId == userId;
    }

    // The same rule as canViewJob in domain/src/job/visibility.ts.
    function canViewJob(job) {
      let caller = getCaller();
      return isActive() && (
        caller.role in ['organizer', 'purchaseManager', 'buyingManager', 'accountManager']
        || (caller.role == 'customer' && job.customerId == caller.id)
        || (caller.role == 'saleAgent' && job.agentId == caller.id)
        || (caller.role == 'localManager' && caller.branchId != null && job.branchId == caller.branchId)
      );
    }

    function changesOnly(field) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly([field]);
    }

    function isTimestamp(value) {
      return value is string && value.matches(
        '[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])T([01][0-9]|2[0-3])(:[0-5][0-9]){2}([.][0-9]{3})?Z'
      );
    }

    function isReadMarker(marker) {
      return marker.keys().hasOnly(['readCount']) && marker.readCount is int && marker.readCount >= 0;
    }

    match /users/{userId} {
      // No isActive() for the owner: this document is how the app learns of a deactivation or role change.
      allow get: if isOwner(userId);
      allow read: if isActive() && getCaller().role == 'organizer';
      allow update: if isOwner(userId) && isActive()
        && changesOnly('notificationsEnabled') && request.resource.data.notificationsEnabled is bool;

      match /readMarkers/{jobId} {
        allow read: if isOwner(userId) && isActive();
        allow create, update: if isOwner(userId) && canViewJob(getJob(jobId))
          && isReadMarker(request.resource.data)
          && (resource == null || request.resource.data.readCount >= resource.data.readCount);
      }

      match /notifications/{notificationId} {
        allow read: if isOwner(userId) && isActive();
        allow update: if isOwner(userId) && isActive()
          && changesOnly('readAt') && isTimestamp(request.resource.data.readAt);
      }
    }

    match /branches/{branchId} {
      allow read: if isActive();
    }

    match /jobs/{jobId} {
      allow read: if canViewJob(resource.data);

      match /{subcollection}/{documentId} {
        allow read: if subcollection in ['events', 'comments', 'inspections'] && canViewJob(getJob(jobId));
      }
    }
  }
}
