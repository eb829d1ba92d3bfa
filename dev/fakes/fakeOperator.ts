import type { OperatorDetails } from '../../src/config/releaseSettings';

export const FAKE_OPERATOR: OperatorDetails = {
  contactEmail: 'help@nightreel.example',
  privacyUrl: 'https://nightreel.example/privacy',
  termsUrl: 'https://nightreel.example/terms',
};
