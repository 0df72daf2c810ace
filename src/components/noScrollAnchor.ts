/**
 * The value of FlashList's `maintainVisibleContentPosition`. By default the list
 * keeps its first visible row in place, which hides a new row above it.
 */
export const NO_SCROLL_ANCHOR = {disabled: true};
