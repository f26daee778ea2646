rules_version = '2';

// Only a document's owner writes it. An assistant's edits, roles, codes, attendance and the AI
// allowance are written by the functions, which these rules don't bind. What isn't named is closed.
service cloud.firestore {
  match /databases/{database}/documents {

    // A token outlives a revocation by up to an hour, so its sign-in time is compared with a cutoff.
    function isSignedIn() {
      return request.auth != null && isPastCutoff(/databases/$(database)/documents/signInCutoffs/$(request.auth.uid));
    }

    function isPastCutoff(cutoff) {
      return !exists(cutoff) || request.auth.token.auth_time >= get(cutoff).data.authTime;
    }

    function isCoach(uid) {
      return request.auth != null && request.auth.uid == uid && isSignedIn();
    }

    // Looked up on every read, so a removed member's open listener gets nothing more.
    function isInGroup(ownerId, groupId) {
      let group = get(/databases/$(database)/documents/coachGroups/$(groupId)).data;
      return isSignedIn() && group.ownerId == ownerId && request.auth.uid in group.memberIds;
    }

    function getRecord(ownerId, kind, id) {
      return get(/databases/$(database)/documents/coaches/$(ownerId)/$(kind)/$(id)).data;
    }

    function isInGroupOf(ownerId, kind, id) {
      return isInGroup(ownerId, getRecord(ownerId, kind, id).groupId);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isLink(value) {
      return value == null || isText(value, 128);
    }

    function isList(value, maxItems) {
      return value is list && value.size() <= maxItems;
    }

    function isMap(value, maxItems) {
      return value is map && value.size() <= maxItems;
    }

    function hasFields(data, fields) {
      let keys = fields.concat(['id', 'format', 'ownerId', 'rev', 'updatedAt', 'updatedBy', 'deleted']);
      return data.keys().hasOnly(keys) && data.keys().hasAll(keys);
    }

    function hasEnvelope(data, ownerId, id) {
      return data.id == id && data.ownerId == ownerId && data.updatedBy == ownerId
        && data.updatedAt == request.time && data.format == 1 && data.rev is int && data.deleted is bool;
    }

    // Rules can't afford to look inside blocks and steps, so every reader parses what it reads.
    function isPlan(data) {
      return hasFields(data, ['groupId', 'seasonId', 'title', 'date', 'startTime', 'targetMinutes', 'locationId',
          'rosterGroupIds', 'status', 'analysis', 'blocks', 'sport', 'ageGroup', 'focusTags', 'playerCount', 'area',
          'teamNote', 'wrapUpNote', 'cancelled'])
        && isText(data.title, 200) && isText(data.date, 10) && isText(data.startTime, 5) && data.targetMinutes is int
        && isLink(data.locationId) && isList(data.rosterGroupIds, 30) && data.status in ['draft', 'ready', 'done']
        && (data.analysis == null || isMap(data.analysis, 8)) && isMap(data.blocks, 60) && isText(data.sport, 40)
        && isText(data.ageGroup, 5) && isList(data.focusTags, 30) && (data.playerCount == null || data.playerCount is int)
        && isText(data.area, 200) && isText(data.teamNote, 2000) && isText(data.wrapUpNote, 2000) && data.cancelled is bool;
    }

    function isDrill(data) {
      return hasFields(data, ['groupId', 'sport', 'name', 'description', 'coachingPoints', 'minutes', 'equipment',
          'steps', 'feedback', 'court', 'tags', 'kind', 'intensity', 'ages', 'players', 'starterId'])
        && isText(data.sport, 40) && isText(data.name, 200) && isText(data.description, 2000)
        && isList(data.coachingPoints, 30) && data.minutes is int && isList(data.equipment, 30) && isMap(data.steps, 12)
        && isList(data.feedback, 30) && isMap(data.court, 2) && isList(data.tags, 30) && isText(data.kind, 8)
        && data.intensity is int && (data.ages == null || isMap(data.ages, 2))
        && (data.players == null || isMap(data.players, 2)) && isLink(data.starterId);
    }

    function isLocation(data) {
      return hasFields(data, ['name', 'addressText', 'notes'])
        && isText(data.name, 200) && isText(data.addressText, 2000) && isText(data.notes, 2000);
    }

    function isAthlete(data) {
      return hasFields(data, ['name', 'jersey', 'position'])
        && isText(data.name, 200) && isText(data.jersey, 40) && isText(data.position, 200);
    }

    function isRosterGroup(data) {
      return hasFields(data, ['name', 'athleteIds']) && isText(data.name, 200) && isList(data.athleteIds, 1000);
    }

    function isSeason(data) {
      return hasFields(data, ['groupId', 'name', 'sport', 'ageGroup', 'startDate', 'endDate', 'timeZone', 'rosterGroupIds'])
        && isText(data.name, 200) && isText(data.sport, 40) && isText(data.ageGroup, 5) && isText(data.startDate, 10)
        && isText(data.endDate, 10) && isText(data.timeZone, 200) && isList(data.rosterGroupIds, 30);
    }

    function isPhase(data) {
      return hasFields(data, ['seasonId', 'name', 'startDate', 'endDate', 'focus'])
        && isText(data.name, 200) && isText(data.startDate, 10) && isText(data.endDate, 10) && isText(data.focus, 200);
    }

    function isObjective(data) {
      return hasFields(data, ['seasonId', 'title', 'category', 'target', 'status'])
        && isText(data.title, 200) && isText(data.category, 8) && isText(data.target, 200) && isText(data.status, 8);
    }

    function isFocusArea(data) {
      return hasFields(data, ['seasonId', 'date', 'text', 'objectiveId'])
        && isText(data.date, 10) && isText(data.text, 200) && isLink(data.objectiveId);
    }

    function isRating(data) {
      return hasFields(data, ['seasonId', 'name', 'category', 'date', 'rating'])
        && isText(data.name, 200) && isText(data.category, 8) && isText(data.date, 10) && data.rating in [1, 2, 3, 4, 5];
    }

    function isEvent(data) {
      return hasFields(data, ['seasonId', 'type', 'title', 'start', 'end', 'allDay', 'locationId', 'planId', 'area',
          'teamNote', 'seriesId', 'cancelled', 'importKey'])
        && isText(data.type, 11) && isText(data.title, 200) && isText(data.start, 16) && isText(data.end, 16)
        && data.allDay is bool && isLink(data.locationId) && isLink(data.planId) && isText(data.area, 200)
        && isText(data.teamNote, 2000) && isLink(data.seriesId) && data.cancelled is bool
        && (data.importKey == null || isText(data.importKey, 2000));
    }

    function isCourseProgress(data) {
      return hasFields(data, ['coachId', 'courseId', 'completedLessonIds'])
        && data.coachId == data.ownerId && data.courseId == data.id && isList(data.completedLessonIds, 100);
    }

    function isProfile(data) {
      return hasFields(data, ['email', 'displayName', 'sport', 'defaultAgeGroup', 'createdAt'])
        && isText(data.email, 320) && isText(data.displayName, 200) && isText(data.sport, 40)
        && isText(data.defaultAgeGroup, 5) && data.createdAt is number;
    }

    function isRecordOf(kind, data) {
      return (kind == 'plans' && isPlan(data)) || (kind == 'drills' && isDrill(data))
        || (kind == 'locations' && isLocation(data)) || (kind == 'athletes' && isAthlete(data))
        || (kind == 'rosterGroups' && isRosterGroup(data)) || (kind == 'seasons' && isSeason(data))
        || (kind == 'phases' && isPhase(data)) || (kind == 'objectives' && isObjective(data))
        || (kind == 'focusAreas' && isFocusArea(data)) || (kind == 'ratings' && isRating(data))
        || (kind == 'events' && isEvent(data)) || (kind == 'courseProgress' && isCourseProgress(data));
    }

    // Plans, athletes, events and seasons are deleted by a function, which also clears up after them.
    function isTombstoneOf(kind, data) {
      return hasFields(data, []) && kind in ['drills', 'locations', 'rosterGroups', 'phases', 'objectives',
        'focusAreas', 'ratings', 'courseProgress'];
    }

    function isNewLink(field) {
      let link = request.resource.data.get(field, null);
      return link != null && (resource == null || link != resource.data.get(field, null));
    }

    function linksAreOwn(data, ownerId) {
      return (!isNewLink('groupId') || isInGroup(ownerId, data.groupId))
        && (!isNewLink('seasonId')
          || existsAfter(/databases/$(database)/documents/coaches/$(ownerId)/seasons/$(data.seasonId)));
    }

    match /coaches/{ownerId} {
      allow get: if isCoach(ownerId);
      allow create, update: if isCoach(ownerId)
        && hasEnvelope(request.resource.data, ownerId, ownerId) && isProfile(request.resource.data);

      // A delete leaves a tombstone, so that other devices learn of it.
      match /{kind}/{id} {
        allow read: if isCoach(ownerId);
        allow read: if kind in ['plans', 'drills', 'seasons'] && isInGroup(ownerId, resource.data.groupId);
        allow read: if kind in ['phases', 'objectives', 'focusAreas', 'ratings', 'events']
          && isInGroupOf(ownerId, 'seasons', resource.data.seasonId);
        allow create, update: if isCoach(ownerId) && hasEnvelope(request.resource.data, ownerId, id)
          && (request.resource.data.deleted
            ? isTombstoneOf(kind, request.resource.data)
            : isRecordOf(kind, request.resource.data) && linksAreOwn(request.resource.data, ownerId));
      }

      // A practice's plan and event share an id. Whoever reads either one reads its attendance.
      match /attendance/{id} {
        allow read: if isInGroupOf(ownerId, 'plans', resource.data.planId);
        allow read: if isInGroupOf(ownerId, 'seasons', getRecord(ownerId, 'events', resource.data.planId).seasonId);
      }

      match /receipts/{editId} {
        allow create: if isCoach(ownerId)
          && request.resource.data.keys().hasOnly(['revs', 'expiresAt', 'updatedAt'])
          && isMap(request.resource.data.revs, 100) && request.resource.data.expiresAt is timestamp
          && request.resource.data.updatedAt == request.time;
      }
    }

    // A missing group may be read: a commit looks up the group that an edit names.
    match /coachGroups/{groupId} {
      allow get: if isSignedIn() && (resource == null || request.auth.uid in resource.data.memberIds);
      allow list: if isSignedIn() && request.auth.uid in resource.data.memberIds;
    }

    match /invites/{code} {
      allow read: if isCoach(resource.data.ownerId);
    }

    match /shareCodes/{code} {
      allow read: if isCoach(resource.data.createdBy);
    }

    match /teamLinks/{token} {
      allow read: if isCoach(resource.data.ownerId);
    }

    match /{content}/{id} {
      allow read: if content in ['courses', 'starterDrills', 'contentVersions'] && isSignedIn();
    }
  }
}
