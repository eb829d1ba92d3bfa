/** The downloaded posters, which reveal the titles that the viewer has seen listed. */
export interface ImageCache {
  clearImages(): Promise<void>;
}
