// A phone's own stack moves a screen reader's focus from page to page.
export const PAGE_TITLE: object = {};
export const usePageFocus: (isOnTop: boolean) => void = () => {};
