import type { LucideIcon } from 'lucide-react-native';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';

import { useIsAndroid } from '@/state/AppContext';

export function useShareIcon(): LucideIcon {
  return useIsAndroid() ? Share2 : Share;
}
