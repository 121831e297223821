body {
  background: #8d9099;
}

/* The width of a large phone. */
#root {
  max-width: 440px;
  margin: 0 auto;
  overflow: clip;
}

/* Fields draw their own focus border. */
input,
textarea {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A word that is longer than its line breaks, as on a phone. */
#root div[dir='auto'] {
  overflow-wrap: anywhere;
}

/* Tailwind's reset would override the placeholderTextColor prop. */
#root ::placeholder,
#root :placeholder-shown {
  color: var(--placeholderTextColor);
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
