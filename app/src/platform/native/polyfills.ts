// Hermes lacks Intl.PluralRules (used by i18next) and crypto.getRandomValues (used by uuid).
import 'intl-pluralrules';
import 'react-native-get-random-values';
