// A test that expects an error or a warning silences it with `jest.spyOn(console, ...)`.
const failOnConsole = require('jest-fail-on-console');

failOnConsole({
  shouldFailOnError: true,
  shouldFailOnWarn: true,
  // React Navigation's tab view sets state from a timer that a test cannot await.
  silenceMessage: message =>
    message.startsWith('An update to BottomTabView inside a test'),
});
