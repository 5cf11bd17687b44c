export {getMenuSections, getTabs} from './menu.js';
export {getTargetScreen} from './getTargetScreen.js';
export {useAudiences} from './useAudiences.js';
