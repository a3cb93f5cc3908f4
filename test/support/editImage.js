import sharp from 'sharp';

/** Returns the base64 `image` after `edit(sharpInstance)`. */
export async function editImage(image, edit) {
  return (await edit(sharp(Buffer.from(image, 'base64'))).toBuffer()).toString('base64');
}

export const darkenImage = (image) => editImage(image, (editor) => editor.linear(0.1));
