/** The local recogniser. Each listen takes the next of `replies`: a list of alternatives, or an error's name. */
export function createScriptedRecogniser(script) {
  return {
    isAvailable: () => true,
    runsOnDevice: async () => script.onDevice ?? true,
    isDenied: async () => Boolean(script.denied),
    askPermission: async () => !script.denied,
    start({ onHeard, onEnd }) {
      const reply = script.replies.shift() ?? 'no-speech';
      const timer = setTimeout(() => {
        if (typeof reply === 'string') return onEnd(reply);
        onHeard(reply);
        onEnd();
      }, script.delayMs ?? 0);
      return () => clearTimeout(timer);
    },
  };
}
