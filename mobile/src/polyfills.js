// Hermes has neither crypto.getRandomValues, which uuid calls, nor Intl.PluralRules, which i18next calls.
import 'react-native-get-random-values';
import 'intl-pluralrules';
