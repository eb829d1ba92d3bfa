export interface WeatherSource {
  /**
   * Resolves to a summary such as "rain, 12°C", or to null when no station
   * nearby has reported lately. The coordinates never leave the device.
   */
  getSummary(latitude: number, longitude: number): Promise<string | null>;
}
