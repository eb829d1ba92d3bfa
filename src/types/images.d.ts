declare module '*.webp' {
  /** The asset's module id, which `Image` accepts as its source. */
  const moduleId: number;
  export default moduleId;
}
