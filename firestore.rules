rules_version = '2';

// Whatever no rule allows is denied, so only the server reaches codes, grants and entitlements.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    // The limits match deviceRecordSchema in src/domain/server/accountContract.ts.
    function isDeviceRecord(data) {
      return data.keys().toSet() == ['token', 'model', 'appVersion'].toSet()
        && isText(data.token, 4096)
        && isText(data.model, 100)
        && isText(data.appVersion, 32);
    }

    match /users/{uid}/devices/{deviceId} {
      allow read, delete: if isOwner(uid);
      allow create, update: if isOwner(uid) && isDeviceRecord(request.resource.data);
    }
  }
}
