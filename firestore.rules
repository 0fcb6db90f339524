rules_version = '2';

// Thrum has no accounts, so no document has an owner and no client may read or write any.
// Only the diagnostics function writes, through the Admin SDK, which these rules do not bind.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
