import { createImage } from '../../support/images.js';

/** Selects the first occurrence of `text` in the input `field`. */
export async function selectText(field, text) {
  await field.focus();
  await field.evaluate((input, selectedText) => {
    const start = input.value.indexOf(selectedText);
    input.setSelectionRange(start, start + selectedText.length);
  }, text);
  await field.press('Shift');
}

/** Presses `button` and answers the photo picker with one image. */
export async function pickImage(page, button) {
  const fileChooser = page.waitForEvent('filechooser');
  await button.click();
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await createImage().png().toBuffer(),
  });
}
