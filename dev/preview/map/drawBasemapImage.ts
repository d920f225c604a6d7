import { mapColors } from '../../../src/shared/theme';

export const TOWN_DOT_IMAGE = 'town-dot';

/** Pixels, at a pixel ratio of 2. */
const SHIELD_SIZE = 40;
const DOT_SIZE = 12;
const SHIELD_OUTLINE =
  'M20 2Q27 6 35 3Q40 14 37 23Q33 34 20 38Q7 34 3 23Q0 14 5 3Q13 6 20 2Z';
const INTERSTATE_BLUE = '#2c4589';
const INTERSTATE_RED = '#a8434e';

function drawShield(context: OffscreenCanvasRenderingContext2D, ref: string) {
  const [network, number] = ref.split('-');
  const isInterstate = network === 'I';
  const outline = new Path2D(SHIELD_OUTLINE);
  context.fillStyle = isInterstate ? INTERSTATE_BLUE : mapColors.land;
  context.fill(outline);
  if (isInterstate) {
    context.save();
    context.clip(outline);
    context.fillStyle = INTERSTATE_RED;
    context.fillRect(0, 0, SHIELD_SIZE, 11);
    context.restore();
  }
  context.lineWidth = 2;
  context.strokeStyle = mapColors.regionLabel;
  context.stroke(outline);
  context.fillStyle = mapColors.label;
  context.font = `700 ${number.length > 2 ? 16 : 19}px Roboto`;
  context.textAlign = 'center';
  context.fillText(number, SHIELD_SIZE / 2, isInterstate ? 29 : 26);
}

/** `id` is `TOWN_DOT_IMAGE` or a highway's ref, such as "I-80". */
export function drawBasemapImage(id: string): ImageData {
  const size = id === TOWN_DOT_IMAGE ? DOT_SIZE : SHIELD_SIZE;
  const context = new OffscreenCanvas(size, size).getContext('2d')!;
  if (id === TOWN_DOT_IMAGE) {
    context.fillStyle = mapColors.label;
    context.arc(size / 2, size / 2, size / 3, 0, 2 * Math.PI);
    context.fill();
  } else {
    drawShield(context, id);
  }
  return context.getImageData(0, 0, size, size);
}
