export interface GoogleAuthorization {
  /** Exchanges the authorization code for a Google ID token over the network. */
  fetchIdToken: () => Promise<string>;
}

export interface GoogleSignIn {
  /**
   * Resolves when the user has chosen an account, or with null if they cancelled. The token exchange is
   * a separate step so that the sign-in timeout excludes the time spent in the account chooser.
   */
  chooseAccount: () => Promise<GoogleAuthorization | null>;
}
