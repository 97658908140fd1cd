rules_version = '2';

// A path without a match is denied. That covers users/{uid} itself and the functions' collections,
// so no client can write a role, plan or entitlement. Limits mirror store/quotes/schema.js.
service cloud.firestore {
  match /databases/{database}/documents {
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.size() > 0;
    }

    function isDate(value) {
      return value is string && value.matches('^[0-9]{4}-[0-9]{2}-[0-9]{2}$');
    }

    function isAmount(value) {
      return value is number && value >= 0 && value <= 1000000000000;
    }

    function hasFields(data, fields) {
      let expected = fields.concat(['id', 'updatedAt', 'syncedAt', 'isDeleted']);
      return data.keys().hasOnly(expected) && data.keys().hasAll(expected);
    }

    function isVendor(data) {
      return hasFields(data, ['name', 'trade', 'contactEmail'])
        && isRequiredText(data.name, 200)
        && isText(data.trade, 200)
        && (data.contactEmail == null || isRequiredText(data.contactEmail, 254));
    }

    function isQuoteRequest(data) {
      return hasFields(data, ['projectId', 'projectName', 'linkedProjectIds', 'vendorId',
          'scopeCode', 'scopeName', 'sentAt', 'followUpAt', 'status', 'emailSubject', 'emailBody'])
        && isRequiredText(data.projectId, 64)
        && isRequiredText(data.projectName, 200)
        && data.linkedProjectIds is list && data.linkedProjectIds.size() <= 50
        && isRequiredText(data.vendorId, 64)
        && isRequiredText(data.scopeCode, 200)
        && isRequiredText(data.scopeName, 200)
        && (data.sentAt == null || isDate(data.sentAt))
        && (data.followUpAt == null || isDate(data.followUpAt))
        && data.status in ['draft', 'sent', 'replied', 'declined', 'closed']
        && (data.emailSubject == null || isText(data.emailSubject, 200))
        && (data.emailBody == null || isText(data.emailBody, 50000));
    }

    function isQuoteReply(data) {
      return hasFields(data, ['requestId', 'revision', 'receivedAt', 'price', 'unitRate',
          'lineRates', 'sourceRef', 'note'])
        && isRequiredText(data.requestId, 64)
        && data.revision is int && data.revision >= 1
        && isDate(data.receivedAt)
        && isAmount(data.price)
        && (data.unitRate == null || isAmount(data.unitRate))
        && data.lineRates is list && data.lineRates.size() <= 500
        && isText(data.sourceRef, 200)
        && isText(data.note, 4000);
    }

    match /users/{uid}/{collectionName}/{id} {
      function isOwnQuoteData() {
        return request.auth != null && request.auth.uid == uid
          && collectionName in ['vendors', 'quoteRequests', 'quoteReplies'];
      }

      function isValid(data) {
        return data.id == id && id.size() <= 64
          // Devices listen for documents after the last syncedAt that they have read.
          && data.syncedAt == request.time
          // A time in the future would win over every later edit.
          && data.updatedAt is int && data.updatedAt >= 0
          && data.updatedAt <= (request.time + duration.value(5, 'm')).toMillis()
          && ((data.isDeleted == true && hasFields(data, []))
            || (data.isDeleted == false
              && ((collectionName == 'vendors' && isVendor(data))
                || (collectionName == 'quoteRequests' && isQuoteRequest(data))
                || (collectionName == 'quoteReplies' && isQuoteReply(data)))));
      }

      allow read: if isOwnQuoteData();
      allow create: if isOwnQuoteData() && isValid(request.resource.data);
      allow update: if isOwnQuoteData() && isValid(request.resource.data)
        && request.resource.data.updatedAt >= resource.data.updatedAt;
      // Only an expired tombstone is purged, so a purge cannot remove a restored record.
      allow delete: if isOwnQuoteData() && resource.data.isDeleted == true
        && resource.data.updatedAt <= (request.time - duration.value(30, 'd')).toMillis();
    }
  }
}
