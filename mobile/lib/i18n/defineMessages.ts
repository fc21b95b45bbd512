/** Declares one feature's text. The type checker rejects a key that only one language has. */
export function defineMessages<Messages>(translations: { id: Messages; en: NoInfer<Messages> }): {
  id: Messages;
  en: Messages;
} {
  return translations;
}
