// A test that expects an error or a warning silences it with `jest.spyOn(console, ...)`.
const failOnConsole = require('jest-fail-on-console');

// These set state from layout or animation timers that a test cannot await.
const TIMER_DRIVEN_COMPONENTS = [
  'BottomTabView',
  'ForwardRef(FlashList)',
  'Sheet',
  'VirtualizedList',
];

failOnConsole({
  shouldFailOnError: true,
  shouldFailOnWarn: true,
  silenceMessage: message =>
    TIMER_DRIVEN_COMPONENTS.some(name =>
      message.startsWith(`An update to ${name} inside a test`),
    ),
});
