/** Records failures on the device. No implementation may send them anywhere. */
export interface Logger {
  /** `operation` names what failed, and holds none of the viewer's data. */
  logError(operation: string, error: unknown): void;
}
