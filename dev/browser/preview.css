/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A phone draws no focus ring. The field's own border shows the focus. */
input,
textarea {
  outline: none;
}
