// Scenes use a 640x400 view box. The subject stays within the central square,
// which is what a square profile photo shows.
const INK = '#141633';
const NAVY = '#1D1F45';
const ACCENT_COLORS = ['#C3E35F', '#FF7C9B', '#FFFFFF', '#A3A6FA', '#FBD27A'];

function repeatShape(count, drawShape) {
  return Array.from({length: count}, (_, index) => drawShape(index)).join('');
}

/** Returns a deterministic pseudo-random number in [0, 1) for `seed`. */
function computeNoise(seed) {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function pickAccentColor(seed) {
  return ACCENT_COLORS[Math.floor(computeNoise(seed) * ACCENT_COLORS.length)];
}

function drawSky(topColor, middleColor, horizonColor) {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${topColor}"/>
    <stop offset=".34" stop-color="${middleColor}"/><stop offset=".58" stop-color="${horizonColor}"/></linearGradient>
    <radialGradient id="glow"><stop stop-color="#fff" stop-opacity=".6"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>
    <rect width="640" height="400" fill="url(#sky)"/>`;
}

function drawStars() {
  return repeatShape(
    46,
    index =>
      `<circle cx="${computeNoise(index + 1) * 640}" cy="${
        computeNoise(index + 90) * 130
      }" r="${0.5 + computeNoise(index + 7)}" fill="#fff" opacity=".7"/>`,
  );
}

function drawCloud(x, y, scale, color) {
  return `<path transform="translate(${x} ${y}) scale(${scale})" fill="${color}" d="M0 0a13 13 0 0 1 2-26 22 22 0 0 1 41-8 16 16 0 0 1 25 10A12 12 0 0 1 68 0z"/>`;
}

function drawFirework(x, y, radius, color) {
  return repeatShape(
    16,
    index => `<g transform="translate(${x} ${y}) rotate(${index * 22.5})">
    <path d="M${radius * 0.35} 0H${
      radius * (index % 2 ? 0.65 : 0.8)
    }" stroke="${color}" stroke-width="2.2" stroke-linecap="round"/>
    <circle cx="${radius}" r="1.8" fill="${color}"/></g>`,
  );
}

function drawFloodlights(isLit) {
  return repeatShape(
    2,
    towerIndex => `<g transform="translate(${towerIndex ? 492 : 148} 92)">
    ${isLit ? '<circle r="92" fill="url(#glow)"/>' : ''}
    <path d="M-2 0h4v120h-4z" fill="${NAVY}"/><rect x="-26" y="-15" width="52" height="30" rx="6" fill="${NAVY}"/>
    ${repeatShape(
      8,
      index =>
        `<circle cx="${-16.5 + (index % 4) * 11}" cy="${
          index < 4 ? -5.5 : 5.5
        }" r="3.6" fill="#fff"/>`,
    )}</g>`,
  );
}

function drawStands(color) {
  const spectators = repeatShape(64 * 6, index => {
    const x = 5 + (index % 64) * 10;
    const y = 214 + Math.floor(index / 64) * 10 - ((x - 320) / 320) ** 2 * 32;
    return `<circle cx="${x}" cy="${y}" r="2.4" fill="${pickAccentColor(
      index,
    )}" opacity=".85"/>`;
  });
  const scoreCells = repeatShape(
    18,
    index =>
      `<rect x="${276 + (index % 9) * 10}" y="${
        index < 9 ? 175 : 189
      }" width="7" height="9" rx="2" fill="${
        computeNoise(index + 3) > 0.6 ? '#C3E35F' : '#5257D6'
      }"/>`,
  );
  return `<path d="M0 172Q320 236 640 172V300H0z" fill="${color}"/>${spectators}
    <rect x="266" y="165" width="108" height="43" rx="7" fill="${INK}"/>${scoreCells}`;
}

function drawField() {
  return `<path d="M0 280Q320 256 640 280V400H0z" fill="#7FBF45"/>
    <path d="M0 300Q320 264 640 300v20Q320 278 0 320z" fill="#96D052"/>
    <path d="M320 372 150 314Q320 262 490 314z" fill="#E2A86F"/><path d="m320 356-112-39 112-22 112 22z" fill="#96D052"/>
    <path d="m44 278 276 92 276-92" fill="none" stroke="#fff" stroke-width="2" opacity=".9"/>
    <ellipse cx="320" cy="321" rx="15" ry="5" fill="#E2A86F"/>`;
}

function drawSeats(leftColor, rightColor) {
  return repeatShape(
    2,
    index => `<g transform="translate(${index ? 366 : 274} 374)">
    <path d="M-40 0a40 34 0 0 1 80 0v30h-80z" fill="${
      index ? rightColor : leftColor
    }" stroke="${INK}" stroke-width="4"/>
    <path d="M-22-8h44M-26 4h52M-26 16h52" stroke="${INK}" stroke-width="3" stroke-linecap="round" opacity=".3"/></g>`,
  );
}

function drawDomeRoof() {
  const ribs = repeatShape(
    13,
    index =>
      `<path d="M320-40Q${320 + (index - 6) * 62} 20 ${
        320 + (index - 6) * 74
      } 215"/>`,
  );
  const rings = repeatShape(
    4,
    index =>
      `<path d="M0 ${index * 46 - 6}Q320 ${index * 42 + 70} 640 ${
        index * 46 - 6
      }"/>`,
  );
  const lamps = repeatShape(
    11,
    index => `<g transform="translate(${20 + index * 60} ${
      120 - (index - 5) ** 2 * 1.2
    })">
    <circle r="36" fill="url(#glow)"/><rect x="-11" y="-4" width="22" height="8" rx="4" fill="#fff"/></g>`,
  );
  return `<g fill="none" stroke="#E6E7FD" stroke-width="1.6" opacity=".55">${ribs}${rings}</g>${lamps}`;
}

function drawJetBalloons() {
  return repeatShape(60, index => {
    const x = 20 + (index % 12) * 54 + (computeNoise(index + 1) - 0.5) * 44;
    const y = 46 + Math.floor(index / 12) * 52 + computeNoise(index + 70) * 40;
    const color = pickAccentColor(index + 5);
    return `<g transform="translate(${x} ${y}) rotate(${
      computeNoise(index + 31) * 50 - 25
    }) scale(${0.5 + computeNoise(index + 11) * 0.55})">
      <path d="M0-46a12 12 0 0 1 7 22Q5-4 2 6h-4Q-5-4-7-24a12 12 0 0 1 7-22z" fill="${color}"/>
      <path d="M0 8q-5 7 0 13t0 13" fill="none" stroke="#fff" opacity=".5"/></g>`;
  });
}

function drawFood() {
  const takoyaki = repeatShape(
    7,
    index => `<g transform="translate(${
      index < 3 ? 198 + index * 52 : 172 + (index - 3) * 52
    } ${index < 3 ? 262 : 298})">
    <circle r="28" fill="#F0B866"/><path d="M-24-13Q0-40 24-13 22 4 10-1 0 10-9 0q-14 4-15-13z" fill="#8A4A22" stroke="none"/>
    <path d="m-15-10 9-9 2 12 10-12 2 12 8-7" fill="none" stroke="#FFF7E0" stroke-width="3"/>
    <path d="M-9-4h1M3-23h1M14-4h1" stroke="#7FBF45"/></g>`,
  );
  return `<path d="M0 330h640v70H0z" fill="#FFD9C2"/><path d="M0 330h640" stroke="${INK}" stroke-width="4"/>
    <g stroke="${INK}" stroke-width="4" stroke-linejoin="round" stroke-linecap="round">
      <path d="M386 170h112l-14 196h-84z" fill="#FBC02D"/>
      <path d="M388 192a20 20 0 0 1-2-39 22 22 0 0 1 36-14 25 25 0 0 1 43 0 22 22 0 0 1 34 15 20 20 0 0 1-3 38z" fill="#fff"/>
      <circle cx="442" cy="274" r="29" fill="#fff"/><path d="M424 254q14 20 0 40m36-40q-14 20 0 40" fill="none" stroke="#C41C48" stroke-width="3"/>
      <path d="m304 244 26-58"/><path d="m330 186 34 15-43 5z" fill="#FF7C9B"/>
      ${takoyaki}<path d="M126 306q124 26 248 0l-32 62H158z" fill="#FFF0CC"/>
      <path d="M160 342h180" stroke="#FF7C9B" stroke-width="8"/></g>`;
}

const NIGHT_SKY = drawSky(INK, '#353994', '#5257D6') + drawStars();
const DAY_SKY =
  drawSky('#4FA8F0', '#9AD4FF', '#E2F4FF') +
  drawCloud(200, 84, 1.1, '#fff') +
  drawCloud(372, 128, 0.8, '#fff') +
  drawCloud(24, 140, 0.9, '#fff') +
  drawCloud(548, 62, 1, '#fff');
const SUNSET_SKY =
  drawSky('#5257D6', '#FF9DB2', '#FBD27A') +
  '<circle cx="396" cy="172" r="120" fill="url(#glow)"/><circle cx="396" cy="172" r="46" fill="#FFF0CC"/>' +
  drawCloud(208, 116, 0.9, '#FFD6E0') +
  drawCloud(540, 150, 0.8, '#FFD6E0');

/** Layers of each scene, back to front: night, day, sunset, dome, food, jet balloons. */
const SCENE_LAYERS = [
  [
    NIGHT_SKY,
    drawFirework(282, 74, 48, '#FF7C9B'),
    drawFirework(380, 106, 34, '#C3E35F'),
    drawFirework(372, 36, 22, '#FBD27A'),
    drawFloodlights(true),
    drawStands(NAVY),
    drawField(),
    drawSeats('#C3E35F', '#FF7C9B'),
  ],
  [
    DAY_SKY,
    drawFloodlights(false),
    drawStands('#2F3A8F'),
    drawField(),
    drawSeats('#FBD27A', '#A3A6FA'),
  ],
  [
    SUNSET_SKY,
    drawFloodlights(true),
    drawStands('#2B2D57'),
    drawField(),
    drawSeats('#FF7C9B', '#FBD27A'),
  ],
  [
    drawSky('#2B2D57', '#7B80E8', '#D6D7FF'),
    drawDomeRoof(),
    drawStands(NAVY),
    drawField(),
    drawSeats('#7FD2F7', '#C3E35F'),
  ],
  [
    DAY_SKY,
    '<g opacity=".6">',
    drawFloodlights(false),
    drawStands('#5257D6'),
    '</g>',
    drawField(),
    drawFood(),
  ],
  [
    NIGHT_SKY,
    drawFloodlights(true),
    drawStands(NAVY),
    drawField(),
    drawJetBalloons(),
  ],
];

export const SCENE_SVGS = SCENE_LAYERS.map(
  layers =>
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 640 400">${layers.join(
      '',
    )}</svg>`,
);
