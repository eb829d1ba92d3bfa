export const SERVICE_MODES = ['server', 'fake'] as const;

export type ServiceMode = (typeof SERVICE_MODES)[number];

export interface ServiceSwitch<Service, Fake> {
  /** Forwards each call to the implementation that is selected at that moment. */
  service: Service;
  fake: Fake;
  getMode(): ServiceMode;
  setMode(mode: ServiceMode): void;
}

export function createServiceSwitch<
  Service extends object,
  Fake extends Service,
>(
  server: Service,
  fake: Fake,
  initialMode: ServiceMode,
): ServiceSwitch<Service, Fake> {
  let currentMode = initialMode;
  return {
    service: new Proxy(server, {
      get: (_target, key) =>
        Reflect.get(currentMode === 'server' ? server : fake, key),
    }),
    fake,
    getMode: () => currentMode,
    setMode(mode) {
      currentMode = mode;
    },
  };
}
