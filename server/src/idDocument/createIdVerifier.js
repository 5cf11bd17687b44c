import {computeMatchScore, MATCH_THRESHOLD} from '../face/index.js';
import {createScanReader} from './createScanReader.js';
import {decideIdStatus} from './decideIdStatus.js';
import {compareFields} from './fields/compareFields.js';

/**
 * Only a page that bears the typed number or name can supply the portrait. Otherwise a stranger's
 * document would verify with a selfie sent as its second side.
 */
async function comparePortrait(faceEngine, request, pages) {
  const embeddings = [];
  for (const page of request.template ? pages : []) {
    const {isReadable, numberMatches, nameMatches} = compareFields(request, [page]);
    if (!isReadable || (pages.length > 1 && !numberMatches && !nameMatches)) continue;
    const embedding = await faceEngine.extractEmbedding(page.uprightImage, {selection: 'largest'});
    if (embedding) embeddings.push(embedding);
  }
  const isHolder = embedding => computeMatchScore(embedding, request.template) >= MATCH_THRESHOLD;
  const hasPortrait = embeddings.length > 0;
  return {hasPortrait, portraitMatches: hasPortrait && embeddings.every(isHolder)};
}

/** The real IdVerifier. It reads and compares a document; it cannot prove one genuine. */
export async function createIdVerifier({faceEngine, scanReader = createScanReader()}) {
  /**
   * @param request `{idType, idNumber, fullName, images, template, currentTime}`
   * @returns `{status, reason, checks, extracted}`, which holds no text of the document.
   */
  async function verifyId(request) {
    const pages = await scanReader.readPages(request.images);
    const findings = {
      ...compareFields(request, pages),
      ...(await comparePortrait(faceEngine, request, pages)),
    };
    const {numberMatches, nameMatches, portraitMatches, expiryDate} = findings;
    return {
      ...decideIdStatus(request, findings),
      checks: {numberMatches, nameMatches, portraitMatches},
      extracted: {expiryDate},
    };
  }

  return {verifyId, close: scanReader.close};
}
