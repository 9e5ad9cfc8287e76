export { ignoreGoogleRedirect as redirectSystemPath } from '../src/infrastructure/session/google-redirect';
