import Baby from 'lucide-react-native/icons/baby';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';

export const MEASURE_ICONS = { weight: Scale, length: Ruler, head: Baby };
