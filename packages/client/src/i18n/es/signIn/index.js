import {mergeAreas} from '../../mergeAreas.js';
import {auth} from '../auth.js';
import {common} from '../common.js';

/** The subset that the web loads for its sign-in page. */
export const translations = mergeAreas({auth, common});
