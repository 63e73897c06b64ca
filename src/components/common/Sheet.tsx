import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing, spring } from '../../constants/theme';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  title: string;
  /** Called when the rider dismisses the sheet. The parent then unmounts it. */
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
    />
  );
}

function Background() {
  return <View style={useStyles().background} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

/**
 * A modal bottom sheet as tall as its content, open for as long as it is mounted. Its children
 * render in a portal at the root: they have no screen's navigation or route context.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const dismiss = () => modalRef.current?.dismiss();

  useEffect(() => modalRef.current?.present(), []);
  useBackHandler(true, dismiss);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={spring}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      onDismiss={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={dismiss} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  background: {
    position: 'absolute',
    inset: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.md + spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.inset,
    marginRight: -spacing.xs,
  },
  title: { flex: 1 },
}));
