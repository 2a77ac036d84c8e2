import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';

export function createGoogleSignIn({ webClientId, iosClientId }) {
  return {
    isAvailable: Boolean(webClientId && iosClientId),

    /** Resolves to null when the user cancels. */
    async getIdToken() {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices();
      const response = await GoogleSignin.signIn();
      if (!isSuccessResponse(response)) return null;
      // Firebase holds the session. Without this, Android would not offer the account chooser again.
      await GoogleSignin.signOut();
      return response.data.idToken;
    },
  };
}
