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
