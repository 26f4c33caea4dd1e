const IGNORED_MESSAGES = [
  // Chromium logs each failed request, including those that the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web warns about features that are correct on a phone.
  /`useNativeDriver` is not supported/,
  /props\.pointerEvents is deprecated/,
  /"(shadow|textShadow)\*" style props are deprecated/,
  /^BackHandler is not supported on web/,
];

/** Appends the console errors, warnings and uncaught exceptions of a browser context to problems. */
export const collectConsoleProblems = (context, problems) => {
  context.on('weberror', webError => {
    const { stack, message } = webError.error();
    problems.push(stack || message);
  });
  context.on('console', message => {
    const text = message.text();
    if (
      ['error', 'warning'].includes(message.type()) &&
      !IGNORED_MESSAGES.some(pattern => pattern.test(text))
    ) {
      problems.push(text);
    }
  });
};
