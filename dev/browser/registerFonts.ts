const FACES = [
  {
    weight: '400',
    url: require('../../src/assets/fonts/Poppins-Regular.ttf'),
    japaneseFonts: ['Noto Sans CJK JP', 'Hiragino Sans W3', 'Yu Gothic'],
  },
  {
    weight: '600',
    url: require('../../src/assets/fonts/Poppins-SemiBold.ttf'),
    japaneseFonts: [
      'Noto Sans CJK JP Bold',
      'Hiragino Sans W6',
      'Yu Gothic Bold',
    ],
  },
  {
    weight: '700',
    url: require('../../src/assets/fonts/Poppins-Bold.ttf'),
    japaneseFonts: [
      'Noto Sans CJK JP Bold',
      'Hiragino Sans W6',
      'Yu Gothic Bold',
    ],
  },
];

/** Registers Poppins, with the sans-serif Japanese fallback that a phone applies by itself. */
export function registerFonts(): void {
  for (const {weight, url, japaneseFonts} of FACES) {
    const localSources = japaneseFonts.map(name => `local('${name}')`).join();
    document.fonts.add(new FontFace('Poppins', `url('${url}')`, {weight}));
    document.fonts.add(
      new FontFace('Poppins', localSources, {
        weight,
        unicodeRange: 'U+2190-25FF, U+3000-9FFF, U+F900-FAFF, U+FF00-FFEF',
      }),
    );
  }
}
