declare module '*.tsv' {
  const assetModule: number;
  export default assetModule;
}
