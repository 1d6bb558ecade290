/** File systems limit a name to 255 bytes, and one code point takes up to four. */
const MAX_BASE_NAME_CODE_POINT_COUNT = 60;
/** Characters that Android, iOS or Windows reject, and those that have a meaning in a file URI. */
const UNSAFE_CHARACTERS = /[\s/\\:*?"<>|#%[\]{}^`\p{Cc}]+/gu;

/** Returns whether `url` refers to a file on the phone, as "Open in" passes it. */
export function isFileUri(url: string): boolean {
  return /^(file|content):\/\//i.test(url);
}

/** Decodes percent escapes, and returns `text` unchanged if one is malformed. */
function decodeUriText(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Returns the last path segment of `uri`. Some Android providers put only a numeric id there. */
export function getFileName(uri: string): string {
  const path = decodeUriText(uri.replace(/[?#].*/, ""));
  return path.split(/[/:]/).at(-1) ?? "";
}

export function removeExtension(fileName: string): string {
  return fileName.replace(/(\.(gpx|kml|xml|txt))+$/i, "");
}

/** Converts `title` to a file name without an extension; the result is empty if nothing is usable. */
export function sanitizeBaseName(title: string): string {
  const codePoints = Array.from(title.replace(UNSAFE_CHARACTERS, " "));
  return codePoints
    .slice(0, MAX_BASE_NAME_CODE_POINT_COUNT)
    .join("")
    .replace(/^[ .]+|[ .]+$/g, "");
}
