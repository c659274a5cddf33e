export const PICTURE_SIZE = { width: 600, height: 400 };

const SHAPES = [
  ['#1B2F5E', 'M0 0H600V400H0Z'],
  ['#FDE68A', 'M470 44a52 52 0 1 0 .1 0Z'],
  [
    '#FEF9C3',
    'M80 60a4 4 0 1 0 .1 0ZM190 100a3 3 0 1 0 .1 0ZM300 44a4 4 0 1 0 .1 0ZM560 170a3 3 0 1 0 .1 0Z',
  ],
  ['#27507A', 'M0 220Q110 100 240 210Q380 130 600 240V400H0Z'],
  ['#3F83C4', 'M0 270Q150 240 300 268T600 262V400H0Z'],
  ['#A5D2F5', 'M60 320h90v5H60ZM420 300h110v5H420ZM380 360h130v5H380Z'],
  ['#7BC96F', 'M180 290Q290 322 400 282Q370 350 290 350Q210 350 180 290Z'],
  ['#B7E4A3', 'M288 306Q250 240 304 196Q332 256 288 306Z'],
];

/** Draws a leaf boat on a moonlit river, as a PNG. */
export async function drawSamplePicture(): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(PICTURE_SIZE.width, PICTURE_SIZE.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  for (const [color, path] of SHAPES) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
}
