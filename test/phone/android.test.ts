import { testPhoneScenarios } from './phoneScenarios';

testPhoneScenarios('android');
