// Hermes has neither Intl.PluralRules (i18next) nor crypto.getRandomValues (ids).
import 'intl-pluralrules';
import 'react-native-get-random-values';
import {Platform} from 'react-native';

// Expo's modules read these variables, which only Expo's Babel preset inlines.
process.env.EXPO_OS = Platform.OS;
// Expo's fetch needs a ReadableStream polyfill from Expo's Metro configuration.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
