rules_version = '2';

// Whatever no rule below allows is denied. Functions use the Admin SDK, which bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null
        && !exists(/databases/$(database)/documents/accountDeletions/$(request.auth.uid));
    }

    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid && isSignedIn();
    }

    function isMember() {
      return isSignedIn()
        && get(/databases/$(database)/documents/users/$(request.auth.uid)/state/entitlement)
          .data.status in ['trial', 'active', 'grace'];
    }

    function hasExactFields(fields) {
      return request.resource.data.keys().toSet() == fields.toSet();
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // The white space of JavaScript's trim(). The rules' own trim() keeps a no-break space and strips control characters.
    function isTrimmed(value) {
      let space = '[\\t-\\r \\x{A0}\\x{1680}\\x{2000}-\\x{200A}\\x{2028}\\x{2029}\\x{202F}\\x{205F}\\x{3000}\\x{FEFF}]';
      return !value.matches('(?s)' + space + '.*|.*' + space);
    }

    // A pattern counts code points, as the app and the schemas do. size() counts an emoji twice.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}')
        && isTrimmed(value);
    }

    function isOptionalTime(value) {
      return value == null || (value is string && value.matches('([01][0-9]|2[0-3]):[0-5][0-9]'));
    }

    // Rules have no time zones, so the date is taken at UTC+14. Functions check the user's own zone.
    function isAdultBirthDate(value) {
      let parts = value.split('-');
      let birthDate = timestamp.date(int(parts[0]), int(parts[1]), int(parts[2]));
      let today = request.time + duration.value(14, 'h');
      return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && (birthDate.year() + 18) * 10000 + birthDate.month() * 100 + birthDate.day()
          <= today.year() * 10000 + today.month() * 100 + today.day();
    }

    function hasValidProfileSettings(profile) {
      return isText(profile.focus, 10, 500)
        && isText(profile.timezone, 1, 64)
        && isOptionalTime(profile.reminderTime)
        && isOptionalTime(profile.reflectionReminderTime);
    }

    function hasStarterAffirmation(uid, affirmationId) {
      return existsAfter(/databases/$(database)/documents/users/$(uid)/affirmations/$(affirmationId));
    }

    // Rules cannot count documents. Onboarding writes the profile in one batch with the
    // affirmations starter-0 to starter-9, so their ids give the limits of 3 and 10.
    function hasStarterAffirmations(uid) {
      return hasStarterAffirmation(uid, 'starter-0')
        && hasStarterAffirmation(uid, 'starter-1')
        && hasStarterAffirmation(uid, 'starter-2');
    }

    function canWriteAffirmation(uid, affirmationId) {
      let profilePath = /databases/$(database)/documents/users/$(uid);
      return exists(profilePath)
        || (affirmationId.matches('starter-[0-9]') && existsAfter(profilePath));
    }

    match /users/{uid} {
      allow get: if isOwner(uid);
      allow create: if isOwner(uid)
        && hasExactFields(['birthDate', 'focus', 'timezone', 'reminderTime', 'reflectionReminderTime', 'createdAt'])
        && isAdultBirthDate(request.resource.data.birthDate)
        && hasValidProfileSettings(request.resource.data)
        && request.resource.data.createdAt == request.time
        && hasStarterAffirmations(uid);
      allow update: if isOwner(uid)
        && changesOnly(['focus', 'timezone', 'reminderTime', 'reflectionReminderTime'])
        && hasValidProfileSettings(request.resource.data);

      match /affirmations/{affirmationId} {
        allow read, delete: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && canWriteAffirmation(uid, affirmationId)
          && hasExactFields(['text', 'showInWidget', 'order'])
          && isText(request.resource.data.text, 1, 140)
          && request.resource.data.showInWidget is bool
          && request.resource.data.order is int;
      }

      match /favourites/{libraryItemId} {
        allow read, delete: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && hasExactFields(['createdAt'])
          && request.resource.data.createdAt == request.time;
      }

      match /sessions/{sessionId} {
        allow read: if isOwner(uid);
        allow update: if isOwner(uid)
          && changesOnly(['title'])
          && isText(request.resource.data.title, 1, 80);
      }

      match /scripts/{sessionId} {
        allow read: if isOwner(uid);
      }

      match /state/{stateName} {
        allow read: if isOwner(uid);
      }

      match /ledger/{entryId} {
        allow read: if isOwner(uid);
      }

      match /reflections/{reflectionId} {
        allow read: if isOwner(uid);
      }

      match /conversations/{conversationId} {
        allow read: if isOwner(uid);
      }

      // A deleted conversation's messages are withheld at once, and erased in the background.
      match /conversations/{conversationId}/messages/{messageId} {
        allow read: if isOwner(uid)
          && !exists(/databases/$(database)/documents/users/$(uid)/conversationDeletions/$(conversationId));
      }

      match /conversationDeletions/{conversationId} {
        allow get: if isOwner(uid);
      }

      match /reports/{reportId} {
        allow read: if isOwner(uid);
      }

      match /capsules/{capsuleId} {
        allow read: if isOwner(uid);
      }

      match /capsuleBodies/{capsuleId} {
        allow get: if isOwner(uid)
          && get(/databases/$(database)/documents/users/$(uid)/capsules/$(capsuleId))
            .data.status in ['delivered', 'opened'];
      }
    }

    match /libraryItems/{itemId} {
      allow read: if isMember() && resource.data.isPublished == true;

      match /scripts/{scriptId} {
        allow get: if isMember()
          && get(/databases/$(database)/documents/libraryItems/$(itemId)).data.isPublished == true;
      }
    }

    match /voices/{voiceId} {
      allow read: if isSignedIn();
    }

    match /music/{musicId} {
      allow read: if isSignedIn();
    }

    match /resetClips/{clipId} {
      allow read: if isSignedIn();
    }

    match /resetClips/{clipId}/scripts/{scriptId} {
      allow get: if isSignedIn();
    }

    match /liveEvents/{eventId} {
      allow read: if isSignedIn();
    }

    match /liveEvents/{eventId}/scripts/{scriptId} {
      allow get: if isSignedIn();
    }

    match /liveSessions/{sessionId}/scripts/{scriptId} {
      allow get: if isSignedIn();
    }

    match /listenerCounts/{roomId} {
      allow read: if isSignedIn();
    }

    match /livePresence/{uid} {
      allow delete: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && hasExactFields(['roomId', 'seenAt'])
        && isText(request.resource.data.roomId, 1, 160)
        && request.resource.data.seenAt == request.time;
    }
  }
}
