export function showInInput(input: HTMLInputElement, text: string) {
  input.value = text;
}
