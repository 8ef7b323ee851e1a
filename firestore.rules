rules_version = '2';

// Every path without a rule is denied. That includes users/{uid} itself, so no client can store a
// role or a paid feature.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isUuid(value) {
      return value is string && value.matches('[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}');
    }

    function matchesDate(value, suffixPattern) {
      return value is string
        && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])' + suffixPattern);
    }

    function matchesDateTime(value, suffixPattern) {
      return matchesDate(value, 'T([01][0-9]|2[0-3]):[0-5][0-9]:[0-5][0-9]' + suffixPattern);
    }

    function isTimestamp(value) {
      return matchesDateTime(value, '([.][0-9]{1,9})?(Z|[+-]([01][0-9]|2[0-3]):[0-5][0-9])');
    }

    // The fixed width makes string order equal to time order.
    function isUtcTimestamp(value) {
      return matchesDateTime(value, '[.][0-9]{3}Z');
    }

    function isInRange(value, minimum, maximum) {
      return value is number && value >= minimum && value <= maximum;
    }

    // The app counts code points. size() counts UTF-16 units, of which a code point has up to two.
    function isText(value, minLength, maxLength) {
      return value is string && isInRange(value.size(), minLength, 2 * maxLength);
    }

    function isRecord(data, id, modelFields) {
      return data.keys().toSet() == modelFields.concat(['id', 'updatedAt', 'deleted', 'syncedAt']).toSet()
        && data.id == id
        && isUuid(id)
        && isUtcTimestamp(data.updatedAt)
        && data.deleted is bool
        && data.syncedAt == request.time;
    }

    function isPlace(data, id) {
      return isRecord(data, id, ['name', 'address', 'latitude', 'longitude', 'radiusM', 'mode',
          'notifyOnArrival', 'active', 'createdAt'])
        && isText(data.name, 1, 40)
        && isText(data.address, 0, 300)
        && isInRange(data.latitude, -90, 90)
        && isInRange(data.longitude, -180, 180)
        && data.radiusM is int
        && isInRange(data.radiusM, 50, 1000)
        && data.mode in ['days', 'visits']
        && data.notifyOnArrival is bool
        && data.active is bool
        && isUtcTimestamp(data.createdAt);
    }

    function isVisit(data, id) {
      return isRecord(data, id, ['placeId', 'arrivedAt', 'leftAt', 'source', 'localDate',
          'arrivalEstimated', 'departureEstimated', 'confirmed'])
        && isUuid(data.placeId)
        && isTimestamp(data.arrivedAt)
        && (data.leftAt == null || isTimestamp(data.leftAt))
        && data.source in ['auto', 'manual']
        && matchesDate(data.localDate, '')
        && data.arrivalEstimated is bool
        && data.departureEstimated is bool
        && data.confirmed is bool;
    }

    // An equal updatedAt is allowed, so that a write whose response was lost can be repeated.
    function isNotStale() {
      return request.resource.data.updatedAt >= resource.data.updatedAt;
    }

    match /users/{uid}/places/{id} {
      allow read, delete: if isOwner(uid);
      allow create: if isOwner(uid) && isPlace(request.resource.data, id);
      allow update: if isOwner(uid) && isPlace(request.resource.data, id) && isNotStale();
    }

    match /users/{uid}/visits/{id} {
      allow read, delete: if isOwner(uid);
      allow create: if isOwner(uid) && isVisit(request.resource.data, id);
      // Devices locate a visit by its date, so one that moved would be counted twice.
      allow update: if isOwner(uid) && isVisit(request.resource.data, id) && isNotStale()
        && request.resource.data.placeId == resource.data.placeId
        && request.resource.data.localDate == resource.data.localDate;
    }
  }
}
