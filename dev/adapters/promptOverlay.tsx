import { View } from 'react-native';
import { create } from 'zustand';

import { AppText } from '../../src/components/common/AppText';
import { Button } from '../../src/components/common/Button';
import { radii, spacing } from '../../src/constants/theme';
import { createStylesHook } from '../../src/hooks/useTheme';

interface PromptOptions<Choice> {
  title: string;
  description: string;
  choices: Record<string, Choice>;
}

/** Creates a stand-in for a system sheet. Render `Overlay` beside the app. */
export function createPromptOverlay<Choice>({
  title,
  description,
  choices,
}: PromptOptions<Choice>) {
  const useResolver = create<{ resolve: ((choice: Choice) => void) | null }>(() => ({
    resolve: null,
  }));

  function Overlay() {
    const styles = useStyles();
    const { resolve } = useResolver();
    if (!resolve) return null;
    return (
      <View style={styles.overlay}>
        <View style={styles.backdrop} />
        <View role="dialog" aria-modal aria-label={title} style={styles.sheet}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.description}>
            {description}
          </AppText>
          {Object.entries(choices).map(([label, choice], index) => (
            <Button
              key={label}
              label={label}
              variant={index === 0 ? 'primary' : 'neutral'}
              onPress={() => {
                useResolver.setState({ resolve: null });
                resolve(choice);
              }}
            />
          ))}
        </View>
      </View>
    );
  }

  return {
    Overlay,
    requestChoice: () => new Promise<Choice>((resolve) => useResolver.setState({ resolve })),
  };
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.5, backgroundColor: colors.backdrop },
  sheet: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  description: { marginBottom: spacing.sm },
}));
