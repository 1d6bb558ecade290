// Imports run one way: dev -> app -> map -> shared, and {app, api, basemap} -> catalog -> shared.
// Inside the app: routes -> screens -> components and hooks -> services -> stores and db.

function allowWorkspaces(...names) {
  return {
    regex: `^@slipface/(?!(${names.join("|")})(/|$))|^(\\.\\./)+dev/`,
    message: `This workspace may import only these workspaces: ${names.join(", ") || "none"}.`,
  };
}

function forbidLayers(...directories) {
  return {
    regex: `^(\\.\\.?/)+(src/)?(${directories.join("|")})(/|$)`,
    message: `This layer must not import from: ${directories.join(", ")}.`,
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

const NO_REACT = {
  regex: "^(react|react-.*|expo|expo-.*|@expo/.*)$",
  message: "This layer runs without React and without native modules.",
};
const NO_NODE = { regex: "^node:", message: "This workspace does no I/O." };
const NO_DEVICE_LIBRARY = {
  regex:
    "^(expo-(app-intents|battery|clipboard|crypto|document-picker|file-system|haptics|keep-awake" +
    "|linking|location|network|notifications|screen-orientation|sensors|sharing|sqlite" +
    "|task-manager)|react-native-watch-connectivity|@react-native-async-storage/.*|axios)$",
  message: "Only an adapter in src/device may import a device library.",
};

const APP_WORKSPACES = allowWorkspaces("map", "catalog", "shared");
const UI_LAYERS = ["screens", "components", "hooks", "providers"];

function restrictAppLayer(directories, ...patterns) {
  return restrictImports(
    directories.map((directory) => `packages/app/${directory}/**/*.{ts,tsx}`),
    [APP_WORKSPACES, NO_DEVICE_LIBRARY, ...patterns],
  );
}

export const importRules = [
  restrictImports(["packages/shared/src/**/*.ts"], [allowWorkspaces(), NO_REACT, NO_NODE]),
  restrictImports(["packages/catalog/src/**/*.ts"], [allowWorkspaces("shared"), NO_REACT, NO_NODE]),
  restrictImports(["packages/map/src/**/*.{ts,tsx}"], [allowWorkspaces("shared")]),
  restrictImports(
    ["packages/{api,basemap}/src/**/*.{ts,tsx}"],
    [allowWorkspaces("catalog", "shared")],
  ),
  restrictAppLayer(["src"], forbidLayers("device")),
  restrictImports(
    ["packages/app/src/device/**/*.{ts,tsx}"],
    [APP_WORKSPACES, forbidLayers(...UI_LAYERS)],
  ),
  restrictAppLayer(["app"], forbidLayers("device", "db", "stores")),
  restrictAppLayer(["src/screens"], forbidLayers("device", "db")),
  restrictAppLayer(["src/components", "src/hooks"], forbidLayers("device", "db", "screens")),
  restrictAppLayer(["src/services"], NO_REACT, forbidLayers("device", ...UI_LAYERS)),
  restrictAppLayer(
    ["src/stores", "src/db"],
    NO_REACT,
    forbidLayers("device", "services", ...UI_LAYERS),
  ),
  {
    files: ["packages/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "Identifier[name='__DEV__'], BinaryExpression[left.property.name='OS'][right.value='web']",
          message: "The dev entry passes stand-ins in; packages/ has no development or web branch.",
        },
      ],
    },
  },
];
