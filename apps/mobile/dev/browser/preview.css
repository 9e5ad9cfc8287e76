/* A phone draws no focus ring or scrollbar, and selects no text during a drag. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

body {
  user-select: none;
}

[data-testid='time-wheel'] {
  scroll-snap-type: y mandatory;
  mask-image: linear-gradient(transparent, black 40%, black 60%, transparent);
}

[data-testid='time-wheel'] [role='radio'] {
  scroll-snap-align: center;
}

/* On a phone, a multiline input without a height grows with its text. */
textarea {
  field-sizing: content;
}

/* Gesture Handler resets `touchAction` to none whenever a gesture's configuration changes. */
[data-testid='pager'],
[data-testid='editable-grid'] {
  touch-action: pan-y !important;
}
