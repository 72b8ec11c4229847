// On a phone a Modal hears of Back by itself, and nothing reloads the app.
export const useBackInstead: (onBack: () => void) => void = () => {};
export const useAskBeforeUnload: (hasTypedText: boolean) => void = () => {};
