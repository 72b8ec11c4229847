/* What a browser needs beyond the components' own styles. Phones ignore this file. */
html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: var(--page);
}

#root {
  display: flex;
}

/* Scroll bars, date pickers and menus follow the theme. */
html.dark {
  color-scheme: dark;
}

option {
  color: var(--ink);
  background: var(--card);
}

/* Inside the edge, so that a scrolling list cannot clip it. */
:focus-visible:not([tabindex='-1']) {
  outline: 2px solid var(--ink);
  outline-offset: -1px;
}

/* Only the app puts the focus on these, as a place to go on from. */
[tabindex='-1']:focus-visible {
  outline: none;
}

/* A field's ring goes round its box, icons included. */
:is(input, textarea, select):focus-visible:not([tabindex='-1']) {
  outline: none;
}

:is(input, textarea)[dir]:placeholder-shown,
:is(input, textarea)[dir]::placeholder {
  color: var(--muted);
}

/* Fills its parent. A change inside it is laid out from here, which a flex item would not allow. */
.layout-root {
  position: absolute;
  inset: 0;
  contain: strict;
}

/* React Native's defaults, for plain.web.tsx. `:where` lets any class override them. */
:where(.plain-box) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
}

:where(.plain-text) {
  display: inline;
  text-align: start;
  unicode-bidi: plaintext;
  white-space: pre-wrap;
  overflow-wrap: break-word;
}

:where(button.plain-box) {
  touch-action: manipulation;
}

/* A button has the focus once it is pressed. Its release then needs no layout or paint. */
:where(button.plain-box:focus:hover) {
  will-change: opacity;
}

/* Or it would still dim when pressed. */
:where(button.plain-box[aria-disabled]) {
  pointer-events: none;
}

.plain-glyph {
  font-family: ionicons;
  line-height: normal;
  text-align: start;
  user-select: none;
}
