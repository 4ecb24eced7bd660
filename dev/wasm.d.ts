declare module '*.wasm' {
  /** A Metro asset; see metro.config.js. */
  const asset: number;
  export default asset;
}
