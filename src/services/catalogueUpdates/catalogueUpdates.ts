export interface CatalogueUpdates {
  /**
   * Connects, and reports the catalogue version on each connection and after
   * each import. Failures are silent. Returns a function that disconnects.
   */
  subscribeToVersion(listener: (version: number) => void): () => void;
}
