nodeLinker: hoisted
onlyBuiltDependencies:
  - esbuild
patchedDependencies:
  ffmpeg-kit-react-native@6.0.2: patches/ffmpeg-kit-react-native@6.0.2.patch
