// Lists the app under "Open in" and "Open with" for GPX and KML files.
const { withInfoPlist } = require("expo/config-plugins");

const FILE_TYPES = [
  {
    name: "GPS Exchange Format",
    extension: "gpx",
    mimeType: "application/gpx+xml",
    identifier: "com.topografix.gpx",
  },
  {
    name: "Keyhole Markup Language",
    extension: "kml",
    mimeType: "application/vnd.google-earth.kml+xml",
    identifier: "com.google.earth.kml",
  },
];

// Mail, chat and file apps label a GPX file with one of these, and their URIs often have no extension.
const GENERIC_MIME_TYPES = [
  "application/gpx",
  "application/octet-stream",
  "application/xml",
  "text/xml",
];

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withDocumentTypes(config) {
  return withInfoPlist(config, (modConfig) => {
    Object.assign(modConfig.modResults, {
      // iOS then copies the file into the app's Inbox, where it needs no security-scoped access.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: FILE_TYPES.map(({ name, identifier }) => ({
        CFBundleTypeName: name,
        CFBundleTypeRole: "Viewer",
        LSHandlerRank: "Alternate",
        LSItemContentTypes: [identifier],
      })),
      UTImportedTypeDeclarations: FILE_TYPES.map(({ name, extension, mimeType, identifier }) => ({
        UTTypeIdentifier: identifier,
        UTTypeDescription: name,
        UTTypeConformsTo: ["public.xml"],
        UTTypeTagSpecification: {
          "public.filename-extension": [extension],
          "public.mime-type": [mimeType],
        },
      })),
    });
    return modConfig;
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withViewIntentFilter(config) {
  const mimeTypes = [...FILE_TYPES.map(({ mimeType }) => mimeType), ...GENERIC_MIME_TYPES];
  // There is no file scheme: reading another app's file path needs a storage permission.
  const intentFilter = {
    action: "VIEW",
    category: ["DEFAULT"],
    data: mimeTypes.map((mimeType) => ({ scheme: "content", mimeType })),
  };
  const intentFilters = [...(config.android?.intentFilters ?? []), intentFilter];
  return { ...config, android: { ...config.android, intentFilters } };
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withTrackFiles(config) {
  return withViewIntentFilter(withDocumentTypes(config));
}

module.exports = withTrackFiles;
