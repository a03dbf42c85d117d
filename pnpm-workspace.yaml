nodeLinker: hoisted
onlyBuiltDependencies:
  - esbuild
