export {getMenuSections, getTabs} from './menu.js';
export {getTargetScreen} from './getTargetScreen.js';
