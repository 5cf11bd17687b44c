import {Dimensions, Platform} from 'react-native';
import FormData from 'react-native/Libraries/Network/FormData';

const PHONE_DIMENSIONS = {width: 390, height: 844, scale: 3, fontScale: 1};

Dimensions.set({window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS});

// Animated then jumps to the end of each animation.
Platform.constants.isDisableAnimations = true;

// Node's FormData would turn a {uri, name, type} file into a string.
globalThis.FormData = FormData;
