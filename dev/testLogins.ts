/** Made-up sign-ins that the Firestore emulator accepts, to show that the rules refuse them too. */
export const testLogins = [
  { who: 'a signed-in client', uid: 'user-1', claims: {} },
  { who: 'a client that claims a role', uid: 'user-1', claims: { admin: true, role: 'admin', paid: true } },
];
