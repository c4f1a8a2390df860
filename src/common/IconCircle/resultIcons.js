import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

export const RESULT_ICONS = {correct: Check, incorrect: X, no_response: Minus};
