import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { Icon } from '../../src/components/common/Icon';
import { Touchable } from '../../src/components/common/Touchable';
import { radii, shadows, spacing } from '../../src/constants/theme';
import { createStylesHook } from '../../src/hooks/useTheme';
import { useLocationStore } from '../../src/stores/locationStore';
import type { Fakes } from '../createFakes';
import { createDevActions } from './actions';

/** A tab at the screen's edge that opens the controls of the simulated phone. */
export function DevControls({ fakes }: { fakes: Fakes }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);

  async function runAction(action: () => unknown) {
    setIsOpen(false);
    await action();
    // A phone changes a permission in Settings, and the app reads it again on its return.
    useLocationStore.setState({ permission: await fakes.location.getForegroundPermission() });
  }

  return (
    <View style={styles.anchor}>
      <Touchable aria-label="Dev controls" onPress={() => setIsOpen(!isOpen)} style={styles.tab}>
        <Icon name={isOpen ? 'close' : 'flask'} size={14} color="onInverse" />
      </Touchable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          {createDevActions(fakes).map(({ title, actions }) => (
            <View key={title} style={styles.group}>
              <AppText variant="captionStrong" color="textSecondary" style={styles.title}>
                {title}
              </AppText>
              {Object.entries(actions).map(([label, action]) => (
                <Button
                  key={label}
                  label={label}
                  size="small"
                  variant="neutral"
                  onPress={() => void runAction(action)}
                />
              ))}
            </View>
          ))}
          <AppText selectable variant="caption" color="textSecondary">
            Test login: rider@example.com / ahiviene-dev
          </AppText>
        </ScrollView>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  anchor: {
    position: 'absolute',
    top: 120,
    left: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  tab: {
    width: 22,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.inverse,
  },
  panel: {
    width: 330,
    maxHeight: 480,
    marginLeft: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.high,
  },
  content: { gap: spacing.sm, padding: spacing.inset },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  title: { width: '100%' },
}));
