import type { LucideIcon } from 'lucide-react-native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Languages from 'lucide-react-native/icons/languages';
import Space from 'lucide-react-native/icons/space';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import { FULL_WIDTH_SPACE } from '@/domain/editing/textChange';
import { useEditor, useEditorStore } from '@/features/editor/EditorContext';
import { useAddMedia } from '@/features/editor/media/useAddMedia';
import { useWindowLayout } from '@/responsive/useWindowLayout';
import { SIZE, SPACING } from '@/theme/metrics';
import { BAR_FONT_SCALE } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

import { usePaste } from './usePaste';

/** Sits on the keyboard, or on the bottom safe area while the keyboard is hidden. */
export function BodyToolbar({ onRuby }: { onRuby(): void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const { getSelection, replaceText } = useEditorStore().getState();
  const isImporting = useEditor((state) => state.importProgress !== null);
  const addMedia = useAddMedia('body');
  const pasteText = usePaste();

  /** Selected text stays: it is often still selected from adding ruby. */
  function insertSpace(): void {
    const { start } = getSelection();
    replaceText({ start, end: start }, FULL_WIDTH_SPACE);
  }

  const paddingBottom = Math.max(keyboardHeight, bottom);
  return (
    <View style={[styles.bar, { paddingBottom, marginLeft: -left, marginRight: -right }]}>
      <View style={styles.tools}>
        <Tool label={t('editor.toolbar.space')} icon={Space} onPress={insertSpace} />
        <Tool label={t('editor.toolbar.ruby')} icon={Languages} onPress={onRuby} />
        <Tool
          label={t('editor.toolbar.media')}
          icon={ImagePlus}
          isDisabled={isImporting}
          onPress={addMedia}
        />
        <Tool label={t('editor.toolbar.paste')} icon={ClipboardPaste} onPress={pasteText} />
        {keyboardHeight > 0 && (
          <Touchable
            aria-label={t('editor.toolbar.hideKeyboard')}
            onPress={Keyboard.dismiss}
            style={styles.dismissButton}
          >
            <Icon glyph={KeyboardOff} color="accentText" size="large" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

interface ToolProps {
  label: string;
  icon: LucideIcon;
  isDisabled?: boolean;
  onPress(): void;
}

function Tool({ label, icon, ...touchableProps }: ToolProps): ReactElement {
  const styles = useStyles();
  const { isCompact, isNarrow } = useWindowLayout();
  return (
    <Touchable
      aria-label={label}
      style={[styles.tool, isCompact ? styles.stackedTool : styles.inlineTool]}
      {...touchableProps}
    >
      <Icon glyph={icon} />
      <AppText
        variant={isCompact ? 'controlLabel' : 'label'}
        maxScale={isNarrow ? 1 : BAR_FONT_SCALE}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: SIZE.border,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tools: { width: '100%', maxWidth: SIZE.contentWidth, flexDirection: 'row' },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  stackedTool: { minHeight: SIZE.field, gap: SPACING.xxs, paddingTop: SPACING.xs },
  inlineTool: { minHeight: SIZE.touchTarget, flexDirection: 'row', gap: SPACING.md },
  dismissButton: { width: SIZE.field, alignItems: 'center', justifyContent: 'center' },
}));
