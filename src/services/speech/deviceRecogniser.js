import { askPermission, engine, isDenied, runsOnDevice } from './engine';

export const deviceRecogniser = {
  isAvailable: () => Boolean(engine?.isRecognitionAvailable()),
  runsOnDevice,
  isDenied,
  askPermission,

  /** Returns a function that closes the microphone. */
  start({ onDevice, onHeard, onEnd }) {
    const subscriptions = [
      engine.addListener('result', ({ results }) => onHeard(results.map(({ transcript }) => transcript))),
      engine.addListener('error', ({ error }) => onEnd(error)),
      engine.addListener('end', () => onEnd()),
    ];
    engine.start({
      lang: 'zh-CN',
      maxAlternatives: 5,
      // A lone syllable may never reach a final result.
      interimResults: true,
      requiresOnDeviceRecognition: onDevice,
      iosTaskHint: 'confirmation',
      androidIntentOptions: { EXTRA_LANGUAGE_MODEL: 'web_search' },
    });
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      engine.abort();
    };
  },
};
