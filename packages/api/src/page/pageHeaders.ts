const BASE_DIRECTIVES = [
  "default-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
];
const SAME_ORIGIN_DIRECTIVES = [
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
];
const GOOGLE_HOSTS = "https://*.googleapis.com https://*.gstatic.com https://*.google.com";

/** Follows the strict policy in the Content Security Policy guide of the Maps JavaScript API. */
function listGoogleMapsDirectives(nonce: string): string[] {
  return [
    `script-src 'nonce-${nonce}' 'strict-dynamic' 'unsafe-eval' blob:`,
    `style-src 'self' 'nonce-${nonce}' https://fonts.googleapis.com`,
    "font-src 'self' https://fonts.gstatic.com",
    `img-src 'self' ${GOOGLE_HOSTS} https://*.googleusercontent.com data:`,
    `connect-src ${GOOGLE_HOSTS} data: blob:`,
    "frame-src https://*.google.com",
    "worker-src blob:",
  ];
}

/** Returns the headers of an HTML page. With a null nonce the page can contact no other origin. */
export function createPageHeaders(googleMapsNonce: string | null): Record<string, string> {
  const directives = googleMapsNonce
    ? listGoogleMapsDirectives(googleMapsNonce)
    : SAME_ORIGIN_DIRECTIVES;
  return {
    "Content-Security-Policy": [...BASE_DIRECTIVES, ...directives].join("; "),
    // Google checks the key against the origin; the query must not reach it.
    "Referrer-Policy": "strict-origin",
    "Permissions-Policy": "geolocation=(self)",
    "X-Content-Type-Options": "nosniff",
    // A shared cache would store the rider's spot.
    "Cache-Control": "private, no-cache",
  };
}
