/** One to play and one to load the next take. */
export const spareAudioElements = [new Audio(), new Audio()];

const unlock = (): void => {
  spareAudioElements.forEach((audio) => audio.load());
  // Only WebKit has this event, and only WebKit asks the same of speech.
  if ('GestureEvent' in window) {
    speechSynthesis.speak(new SpeechSynthesisUtterance(''));
  }
};

/** Safari keeps a page silent until sound has been started from within a tap. A rehearsal starts it from timers. */
export const unlockSoundOnFirstTap = (): void =>
  document.addEventListener('click', unlock, { once: true, capture: true });
