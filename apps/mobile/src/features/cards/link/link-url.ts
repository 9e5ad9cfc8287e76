/** A colon followed by a digit starts a port, as in `example.com:8080`. */
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns `text` as an http(s) URL, or null if it is none. The default scheme is https. */
export function normalizeWebUrl(text: string): string | null {
  const hasScheme = SCHEME_PATTERN.test(text);
  const url = parseUrl(hasScheme ? text : `https://${text}`);
  if (!url || !['http:', 'https:'].includes(url.protocol)) return null;
  // Without a scheme, a word or an email address would also parse as a URL.
  const isPlainText = !url.hostname.includes('.') || url.username !== '' || /\s/.test(text);
  return !hasScheme && isPlainText ? null : url.href;
}

function decodePath(path: string): string {
  try {
    return decodeURI(path);
  } catch {
    return path;
  }
}

/** The parts of `webUrl` that a card shows. `path` is empty for a site's home page. */
export function splitUrl(webUrl: string): { host: string; path: string } {
  const url = parseUrl(webUrl);
  if (!url) return { host: webUrl, path: '' };
  const path = url.pathname + url.search;
  return { host: url.hostname.replace(/^www\./, ''), path: path === '/' ? '' : decodePath(path) };
}
