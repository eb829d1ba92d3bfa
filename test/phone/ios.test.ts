import { testPhoneScenarios } from './phoneScenarios';

testPhoneScenarios('ios');
