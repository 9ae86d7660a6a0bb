/** Gives the browser offline voices for these languages, and returns a reader of what they said. */
export async function installVoices(page, languages) {
  await page.addInitScript(tags => {
    const voices = tags.map(lang => ({ voiceURI: lang, lang, localService: true }));
    window.spoken = [];
    window.SpeechSynthesisUtterance = function (text) {
      this.text = text;
    };
    Object.assign(speechSynthesis, {
      getVoices: () => voices,
      speak({ text, voice, onend }) {
        window.spoken.push({ text, language: voice.lang });
        onend();
      },
    });
  }, languages);
  return () => page.evaluate(() => window.spoken);
}
