/** The scheme is the iOS bundle identifier and the Android package. Google requires one slash. */
export const GOOGLE_REDIRECT_URI = 'app.dayleaf.journal:/oauthredirect';

/** On Android the router also receives Google's redirect. Returning null keeps the current route. */
export function ignoreGoogleRedirect({ path }: { path: string }): string | null {
  return path.startsWith(GOOGLE_REDIRECT_URI) ? null : path;
}
