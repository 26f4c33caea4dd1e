html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/* A phone reserves no space for scrollbars and draws no ring around a focused field. */
* {
  scrollbar-width: none;
}

input:not([type='checkbox']),
textarea {
  outline: none;
}

/* env(safe-area-inset-*) is 0 in an iframe: override the element that measures it. */
body.framed > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* fontScale.js sets these properties. */
[data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
