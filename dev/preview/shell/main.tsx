import { renderRoot } from '../renderRoot';
import { loadFonts } from '../system/fonts';
import { Shell } from './Shell';

await loadFonts();
renderRoot(<Shell />);
