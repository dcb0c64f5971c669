let clipboardText = '';

export async function setStringAsync(text: string) {
  clipboardText = text;
  return true;
}

export async function getStringAsync() {
  return clipboardText;
}
