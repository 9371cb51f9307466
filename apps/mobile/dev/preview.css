/* Phones draw neither an outline inside a focused field nor a permanent scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
  text-rendering: geometricPrecision;
}

/* A native header insets its buttons; the browser's header does not. */
[data-testid="header-button"][data-testid] {
  margin-inline: 16px;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role="switch"]) {
  background-color: white !important;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* Centres the app at phone width on a desktop. The transform also contains fixed-position modals. */
@media (width > 480px) {
  body {
    width: 400px;
    margin-inline: auto;
    transform: translateZ(0);
    box-shadow: 0 0 0 100vmax rgb(128 128 128 / 20%);
  }
}
