import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { MAP_CONTROL_MAX_FONT_SCALE, radii, shadows, spacing, spring } from '../../constants/theme';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createStylesHook } from '../../hooks/useTheme';
import { MaxFontScaleContext } from './AppText';
import { Touchable } from './Touchable';

const HANDLE_HEIGHT = 18;
const BOTTOM_MARGIN = 10;
/** Time for the sheet to take in new snap points. */
const RESNAP_DELAY_MS = 80;

export interface MapPanelHandle {
  collapse(): void;
  expand(): void;
}

interface MapPanelProps {
  /** Always visible. The collapsed panel is as tall as this content. */
  children: ReactNode;
  /** Shown below `children` when the rider pulls the panel up. */
  details?: ReactNode;
  /** Reports the height of map that the collapsed panel covers. */
  onCoveredHeightChange?: (height: number) => void;
  onExpandedChange?: (isExpanded: boolean) => void;
  ref?: Ref<MapPanelHandle>;
}

function Background() {
  return <View style={useStyles().background} />;
}

/** The card that floats over the bottom of a map. It takes the rest of its parent's column. */
export function MapPanel({
  children,
  details,
  onCoveredHeightChange,
  onExpandedChange,
  ref,
}: MapPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [areaHeight, setAreaHeight] = useState(0);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [detailsHeight, setDetailsHeight] = useState(0);
  const [snapIndex, setSnapIndex] = useState(0);

  const collapsedHeight = Math.max(1, Math.min(HANDLE_HEIGHT + summaryHeight, areaHeight));
  const expandedHeight = Math.min(collapsedHeight + (details ? detailsHeight : 0), areaHeight);
  const isExpandable = expandedHeight > collapsedHeight;
  const isExpanded = isExpandable && snapIndex === 1;
  const snapPoints = useMemo(
    () => (isExpandable ? [collapsedHeight, expandedHeight] : [collapsedHeight]),
    [collapsedHeight, expandedHeight, isExpandable],
  );

  const collapse = useCallback(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    sheetRef.current?.snapToIndex(0);
  }, []);
  const expand = useCallback(() => sheetRef.current?.expand(), []);
  useImperativeHandle(ref, () => ({ collapse, expand }), [collapse, expand]);
  useBackHandler(useIsFocused() && isExpanded, collapse);
  useEffect(() => onExpandedChange?.(isExpanded), [isExpanded, onExpandedChange]);

  useEffect(() => {
    if (summaryHeight > 0) onCoveredHeightChange?.(collapsedHeight + BOTTOM_MARGIN);
  }, [collapsedHeight, onCoveredHeightChange, summaryHeight]);

  // The sheet can miss a change of its snap points that comes during an animation.
  const targetIndexRef = useRef(0);
  useEffect(() => {
    const timeout = setTimeout(
      () => sheetRef.current?.snapToIndex(Math.min(targetIndexRef.current, snapPoints.length - 1)),
      RESNAP_DELAY_MS,
    );
    return () => clearTimeout(timeout);
  }, [areaHeight, snapPoints]);

  // The area clips the sheet to round its bottom corners, so its shadow is drawn by a sibling
  // that follows the sheet's position.
  const sheetTop = useSharedValue(10_000);
  const shadowStyle = useAnimatedStyle(() => ({ top: Math.min(sheetTop.get(), areaHeight) }));

  const renderHandle = useCallback(
    () =>
      isExpandable ? (
        <Touchable
          aria-label={t(isExpanded ? 'common.collapsePanel' : 'common.expandPanel')}
          hitSlop={spacing.md}
          onPress={isExpanded ? collapse : expand}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Touchable>
      ) : (
        <View style={styles.handle} />
      ),
    [collapse, expand, isExpandable, isExpanded, styles, t],
  );

  return (
    <MaxFontScaleContext value={MAP_CONTROL_MAX_FONT_SCALE}>
      <View
        style={styles.area}
        onLayout={(event) => setAreaHeight(event.nativeEvent.layout.height)}
      >
        <Animated.View style={[styles.shadow, shadowStyle]} />
        <View style={styles.clip}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animateOnMount={false}
            animatedPosition={sheetTop}
            animationConfigs={spring}
            backgroundComponent={Background}
            enableDynamicSizing={false}
            enableOverDrag={false}
            handleComponent={renderHandle}
            snapPoints={snapPoints}
            onAnimate={(_, toIndex) => (targetIndexRef.current = Math.max(0, toIndex))}
            onChange={(index) => {
              targetIndexRef.current = Math.max(0, index);
              setSnapIndex(index);
            }}
          >
            <BottomSheetScrollView
              ref={scrollRef}

              showsVerticalScrollIndicator={false}
            >
              <View onLayout={(event) => setSummaryHeight(event.nativeEvent.layout.height)}>
                {children}
              </View>
              <View onLayout={(event) => setDetailsHeight(event.nativeEvent.layout.height)}>
                {details}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  area: {
    flex: 1,
    marginHorizontal: spacing.inset,
    marginTop: spacing.sm,
    marginBottom: BOTTOM_MARGIN,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  shadow: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderRadius: radii.panel,
    // A shadow cannot be seen on the dark map, so an outline takes its place.
    ...(isDark ? { boxShadow: `0 0 0 1px ${colors.border}` } : shadows.high),
  },
  clip: { flex: 1, borderRadius: radii.panel, overflow: 'hidden', pointerEvents: 'box-none' },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grip: { width: 36, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
}));
