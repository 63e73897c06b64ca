import mediumItalicUrl from '@fontsource/inter/files/inter-latin-500-italic.woff2';
import mediumUrl from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semiboldUrl from '@fontsource/inter/files/inter-latin-600-normal.woff2';

/** Loads the fonts of the labels. MapLibre infers weight and style from the family's name. */
export async function loadFonts(): Promise<void> {
  const fontFaces = [
    new FontFace('Inter Medium', `url(${mediumUrl})`, { weight: '500' }),
    new FontFace('Inter Medium Italic', `url(${mediumItalicUrl})`, {
      weight: '500',
      style: 'italic',
    }),
    new FontFace('Inter SemiBold', `url(${semiboldUrl})`, { weight: '600' }),
  ];
  for (const fontFace of fontFaces) document.fonts.add(await fontFace.load());
}
