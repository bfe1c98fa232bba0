/** Gives the browser a Mandarin voice, which writes what it says into `window.spoken`. Call before the page loads. */
export const listenToVoice = (page) =>
  page.addInitScript(() => {
    window.spoken = [];
    window.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => [{ voiceURI: 'mandarin', name: 'mandarin', lang: 'zh-CN', localService: true }];
    speechSynthesis.speak = (utterance) => {
      window.spoken.push(utterance.text);
      utterance.onstart({});
      setTimeout(() => utterance.onend({}), 200);
    };
  });

/** What has been said since this was last asked. */
export const takeSpoken = (page) => page.evaluate(() => window.spoken.splice(0).join(''));
