rules_version = '2';

// Whatever is not allowed here is denied. Entitlements, roles, link codes, controls and learning records are
// written only by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function isNickname(name) {
      return name is string && name.matches('[^\\p{Cc}]{1,12}') && name.trim() == name;
    }

    function isBirthYear(year) {
      let thisYear = (request.time + duration.value(8, 'h')).year();
      return year is int && thisYear - year >= 3 && thisYear - year <= 8;
    }

    function isAvatar(id) {
      return id in ['panda', 'rabbit-face', 'tiger-face', 'cat-face', 'dog-face', 'fox',
                    'monkey-face', 'frog', 'pig-face', 'koala', 'penguin', 'lion'];
    }

    function editsOnlyTheProfile() {
      let child = request.resource.data;
      let changed = child.diff(resource.data).affectedKeys();
      return changed.hasOnly(['nickname', 'birthYear', 'avatarId'])
        && (!('nickname' in changed) || isNickname(child.nickname))
        && (!('birthYear' in changed) || isBirthYear(child.birthYear))
        && (!('avatarId' in changed) || isAvatar(child.avatarId));
    }

    match /parents/{uid}/{document=**} {
      allow read: if isOwner(uid);
    }

    match /parents/{uid}/children/{childId} {
      allow update: if isOwner(uid) && editsOnlyTheProfile();
    }
  }
}
