import {createAvatar} from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';

const BACKGROUND_COLORS = [
  'ffd9c2',
  'dcf0a8',
  'd6d7ff',
  'c9e8ff',
  'ffd6e0',
  'fff0b3',
  'c8f0dc',
];

const HAIR_VARIANTS = {
  female: [
    16, 21, 13, 19, 35, 14, 15, 40, 23, 48, 32, 41, 42, 10, 29, 17, 31, 46, 24,
  ],
  male: [4, 3, 6, 8, 7, 11, 2, 43, 12, 9, 1, 39, 5],
};

const FEATURE_OPTIONS = {
  female: {
    eyes: formatVariants('variant', [2, 4, 10, 18, 19, 21, 23, 24]),
    eyebrows: formatVariants('variant', [2, 5, 7, 9]),
    mouth: formatVariants('happy', [1, 2, 3, 5, 6]),
    head: formatVariants('variant', [3, 4]),
    earringsProbability: 30,
    frecklesProbability: 10,
    glassesProbability: 10,
  },
  male: {
    eyes: formatVariants('variant', [4, 5, 6, 14, 16, 18, 24]),
    eyebrows: formatVariants('variant', [2, 7, 9, 12]),
    mouth: formatVariants('happy', [1, 2, 5, 6]),
    earringsProbability: 0,
    frecklesProbability: 5,
    glassesProbability: 25,
  },
};

function formatVariants(prefix, numbers) {
  return numbers.map(number => prefix + String(number).padStart(2, '0'));
}

/** Returns the SVG of portrait `index` for `gender` ("female" or "male"). */
export function drawPortrait(gender, index) {
  const hairVariants = formatVariants('variant', HAIR_VARIANTS[gender]);
  // The offset keeps equal indexes of the two sets on different backgrounds.
  const colorIndex = index + (gender === 'male' ? 1 : 0);
  return createAvatar(lorelei, {
    ...FEATURE_OPTIONS[gender],
    seed: `${index}-${gender}-tonaseki`,
    hair: [hairVariants[index % hairVariants.length]],
    backgroundColor: [BACKGROUND_COLORS[colorIndex % BACKGROUND_COLORS.length]],
    skinColor: ['fff1e8'],
    glasses: formatVariants('variant', [1, 3, 4]),
    beardProbability: 0,
    hairAccessoriesProbability: 0,
    scale: 110,
    translateY: 5,
  }).toString();
}
