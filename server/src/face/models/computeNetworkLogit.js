import {computeArea, fitSquare} from '../image/boxes.js';
import {cropImage} from '../image/warpImage.js';

const INPUT_SIDE = 128;
const CROP_SCALE = 2.7;

/** The log-odds that the face in `box` is live rather than a print or a screen. */
export async function computeNetworkLogit(models, image, box) {
  const square = fitSquare(box, CROP_SCALE * Math.sqrt(computeArea(box)), image);
  const {output} = await models.liveness.run(cropImage(image, square, INPUT_SIDE).bgr);
  const [live, firstAttack, secondAttack] = output.data;
  return live - Math.log(Math.exp(firstAttack) + Math.exp(secondAttack));
}
