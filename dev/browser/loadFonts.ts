import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const urlByPath = {
  ...import.meta.glob<string>('../../assets/fonts/*.ttf', { eager: true, import: 'default' }),
  'Ionicons.ttf': ioniconsUrl,
};

/** Registers each font under its file name, as a phone does. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries(urlByPath).map(
    ([path, url]) => new FontFace(path.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`),
  );
  for (const font of await Promise.all(fonts.map(unloadedFont => unloadedFont.load()))) {
    document.fonts.add(font);
  }
}
