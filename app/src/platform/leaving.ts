// On a phone a Modal hears of Back by itself, and nothing reloads the app.
export const divertBack: (find: () => (() => void) | undefined) => void = () => {};
export const useAskBeforeUnload: (hasTypedText: boolean) => void = () => {};
