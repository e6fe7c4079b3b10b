const PACKAGES = "node_modules";

/** What each layer may import besides itself. An import that no entry allows is an error. */
const LAYERS = {
  "index\\.tsx": ["src/(root|platform)/", PACKAGES],
  "app/": ["src/(root|screens)/"],
  "src/root/": ["src/(entities|components|data|domain|theme)/", PACKAGES],
  // Each directory of `screens` is a layer of its own.
  "src/screens/[^/]+/": ["src/(entities|components|data|domain|theme)/", PACKAGES],
  "src/entities/": ["src/(components|data|domain|theme)/", PACKAGES],
  "src/components/": ["src/(domain|theme)/", PACKAGES],
  "src/platform/": ["src/(storage|data|domain)/", PACKAGES],
  "src/storage/": ["src/(data|domain)/", PACKAGES],
  "src/data/": ["src/domain/", PACKAGES],
  "src/theme/": ["src/domain/", PACKAGES],
  "src/domain/": ["node_modules/(zod|es-toolkit)/"],
};

module.exports = {
  allowed: Object.entries(LAYERS).map(([layer, targets]) => ({
    from: { path: `^(${layer})` },
    to: { path: ["$1", ...targets].map((target) => `^${target}`) },
  })),
  allowedSeverity: "error",
  forbidden: [{ name: "import-cycle", severity: "error", from: {}, to: { circular: true } }],
  options: {
    exclude: "\\.test\\.tsx?$",
    doNotFollow: "^(?!index\\.tsx|app/|src/)",
    tsConfig: { fileName: "tsconfig.json" },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ["exports"],
      conditionNames: ["react-native", "import", "require", "default"],
    },
  },
};
