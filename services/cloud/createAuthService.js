import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { runCloudCall } from './runCloudCall';

export function createAuthService(auth, cloudFunctions) {
  return {
    isConfigured: true,
    /** Calls listener with { uid, email } or null, first when the stored session is restored. */
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email })),
    signIn: (email, password) =>
      runCloudCall(() => signInWithEmailAndPassword(auth, email, password)),
    createAccount: (email, password) =>
      runCloudCall(() => createUserWithEmailAndPassword(auth, email, password)),
    requestSignInCode: (email) => cloudFunctions.call('requestSignInCode', { email }),
    signOut: () => runCloudCall(() => signOut(auth)),

    async signInWithCode(email, code) {
      const { token } = await cloudFunctions.call('verifySignInCode', { email, code });
      await runCloudCall(() => signInWithCustomToken(auth, token));
    },

    /** Resolves for an unknown email too, so that the result does not reveal who has an account. */
    async sendPasswordReset(email) {
      try {
        await runCloudCall(() => sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (error.code !== 'wrongCredentials') throw error;
      }
    },

    async deleteAccount(password) {
      const user = auth.currentUser;
      await runCloudCall(() =>
        reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)),
      );
      await cloudFunctions.call('deleteAccount', {});
      await runCloudCall(() => signOut(auth));
    },
  };
}
